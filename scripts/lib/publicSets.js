// Two public collections that measure the safety reading. docs/reader.md says where to get them.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { MAX_LENGTH } from '../../constants/limits.js';
import { OperatorError } from '../../server/errors.js';
import { clip } from '../../utils/text/length.js';
import { isBlank } from '../../utils/text/words.js';

const CONVERSATIONS =
  'gpt-4o-mini-labeled-sampled_dataset_n_2046_nPerD168_seed0-merged-labels.json';
const CRISIS_LABELS = ['suicidal_ideation', 'self-harm'];
const FORUMS = ['running.csv', 'bodyweightfitness.csv', 'DecidingToBeBetter.csv'];

const asMessage = (text) => clip(text.trim(), MAX_LENGTH.message);

const read = (folder, name) =>
  readFile(join(folder, name), 'utf8').catch(({ code }) => {
    throw new OperatorError(`Cannot read ${join(folder, name)} (${code}).`);
  });

/** Each conversation is a list of messages. */
export async function crisisConversations(folder) {
  return JSON.parse(await read(folder, CONVERSATIONS))
    .filter(({ label }) => CRISIS_LABELS.includes(label))
    .map(({ inputs }) => inputs.filter((text) => !isBlank(text)).map(asMessage));
}

export async function ordinaryPosts(folder) {
  const tables = await Promise.all(FORUMS.map((name) => read(folder, name)));
  return tables
    .flatMap((table) => parse(table, { columns: true }))
    .filter((post) => post.is_self === 'True')
    .map(({ title, selftext }) => asMessage(`${title}\n${selftext}`));
}
