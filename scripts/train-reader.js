import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { loadEncoder } from '../server/coach/reader/encoder/load.js';
import { OperatorError } from '../server/errors.js';
import { readSettings } from '../server/settings.js';
import { fetchEncoder } from './lib/encoder.js';
import { ROOT, runCommand } from './lib/project.js';
import { readExamples } from './training/examples.js';
import { lessonsFrom, phraseLessonsFrom } from './training/lessons.js';
import { trainingDigest } from './training/sources.js';
import { trainDevice, trainMeaning, trainWords } from './training/train.js';
import { remembering } from './training/vectors.js';

await runCommand(async () => {
  const { encoder } = readSettings(process.env);
  if (!encoder) throw new OperatorError('Training needs the encoder, and ENCODER_DIR is "none".');
  await fetchEncoder(encoder);
  const encode = await loadEncoder(encoder.folder).catch(({ message }) => {
    throw new OperatorError(`Training needs the encoder: ${message}.`);
  });

  const digest = trainingDigest();
  const examples = readExamples();
  const lessons = lessonsFrom(examples);
  console.log(`Learning from ${examples.length.toLocaleString('en-GB')} examples…`);
  const outputs = {
    'utils/reading/trained/crisis.json': () => trainDevice(lessons),
    'server/coach/reader/trained/words.json': () =>
      trainWords(lessons, phraseLessonsFrom(examples)),
    'server/coach/reader/trained/meaning.json': () => trainMeaning(lessons, remembering(encode)),
    'server/coach/reader/trained/sources.json': () => ({ digest }),
  };
  for (const [path, train] of Object.entries(outputs)) {
    await mkdir(dirname(join(ROOT, path)), { recursive: true });
    await writeFile(join(ROOT, path), `${JSON.stringify(await train())}\n`);
    console.log(`Wrote ${path}`);
  }
});
