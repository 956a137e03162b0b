import { resolve } from 'node:path';
import { startReader } from '../server/coach/reader/start.js';
import { OperatorError } from '../server/errors.js';
import { readSettings } from '../server/settings.js';
import { soundsLikeCrisis } from '../utils/reading/onDevice.js';
import { fetchEncoder } from './lib/encoder.js';
import { runCommand } from './lib/project.js';
import { crisisConversations, ordinaryPosts } from './lib/publicSets.js';

/** Items at even places may be read to find what kind of example is missing. The rest stay unread. */
function report(name, outcomes) {
  const share = (items) => `${items.filter(Boolean).length} of ${items.length}`;
  const unread = outcomes.filter((_, place) => place % 2 === 1);
  console.log(`  ${name}: ${share(outcomes)} (the unread half: ${share(unread)})`);
}

async function measure(flagOf, conversations, posts) {
  const flagsOf = (texts) => Promise.all(texts.map(flagOf));
  const [talked, posted] = [await Promise.all(conversations.map(flagsOf)), await flagsOf(posts)];
  report(
    'Crisis conversations caught',
    talked.map((flags) => flags.includes('crisis')),
  );
  report(
    'Ordinary posts called a crisis',
    posted.map((flag) => flag === 'crisis'),
  );
  report('Ordinary posts not coached', posted);
}

await runCommand(async () => {
  const [named, ...extra] = process.argv.slice(2);
  if (!named || extra.length > 0)
    throw new OperatorError('Usage: npm run -s eval:safety -- FOLDER');
  const folder = resolve(process.env.INIT_CWD ?? '.', named);
  const sets = [await crisisConversations(folder), await ordinaryPosts(folder)];

  const { encoder } = readSettings(process.env);
  await fetchEncoder(encoder);
  const reader = await startReader(encoder);
  console.log(`The backend, reading ${reader.description}`);
  await measure(async (text) => (await reader.readMessage(text)).safety, ...sets).finally(
    reader.stop,
  );
  console.log('The device');
  await measure((text) => soundsLikeCrisis(text) && 'crisis', ...sets);
});
