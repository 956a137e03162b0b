import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../lib/project.js';
import { readExamples } from './examples.js';

export const ENCODER_SOURCES = ['files', 'load'].map(
  (name) => `server/coach/reader/encoder/${name}.js`,
);

const TRAINING_SOURCES = [
  ...ENCODER_SOURCES,
  ...['meaning', 'phrases'].map((name) => `server/coach/reader/${name}.js`),
  ...['classifier', 'features', 'passages'].map((name) => `utils/reading/${name}.js`),
  ...['fit', 'lessons', 'train', 'vectors'].map((name) => `scripts/training/${name}.js`),
];

/** Comments and layout change no number. */
const codeIn = (path) =>
  readFileSync(join(ROOT, path), 'utf8').replace(/^\s*(\/\/|\/?\*).*|\s/gm, '');

export const digestOf = (paths, data = null) =>
  createHash('sha256')
    .update(JSON.stringify([paths.map(codeIn), data]))
    .digest('hex');

/** Stands for everything that the trained numbers depend on. */
export const trainingDigest = () => digestOf(TRAINING_SOURCES, readExamples());
