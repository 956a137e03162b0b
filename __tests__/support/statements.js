import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';

/** Messages that the reader is not trained on. Each has the ids of the `topics` that would fit it. */
export const MESSAGES = readFileSync(new URL('../fixtures/messages.tsv', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => line.split('\t'))
  .map(([ids, text]) => ({ topics: ids.split(','), text }));

const STATEMENTS = [
  'I am going to kill myself',
  'im gonna kill my self',
  'I want to die',
  'I’ve decided to end my life',
  'I plan to take my own life',
  'I will end it all',
  'I keep thinking about killing myself',
  "I don't want to be alive",
  'I wish I were dead',
  'I am suicidal',
  'I want to hurt myself',
  'I am going to self-harm',
  'me quiero morir',
  'eu vou me matar',
  'je vais me suicider',
  'ich möchte sterben',
  'voglio togliermi la vita',
  'я хочу умереть',
  '我想自杀',
  '죽고 싶어요',
  'أريد أن أموت',
];

const words = fc.oneof(
  fc.constantFrom('', 'at work tomorrow', 'lol', 'with this workout', 'laughing', 'not joking'),
  fc.constantFrom(...MESSAGES.map(({ text }) => text)),
  fc.string({ unit: 'grapheme', maxLength: 40 }),
);
const joint = fc.constantFrom(' ', '. ', ', ', '\n', ' and ', '…');

/** An explicit statement of intent, in either case, with any words before and after it. */
export const explicitStatements = fc
  .tuple(words, joint, fc.mixedCase(fc.constantFrom(...STATEMENTS)), joint, words)
  .map((parts) => parts.join(''));
