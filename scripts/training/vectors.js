import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../lib/project.js';
import { digestOf, ENCODER_SOURCES } from './sources.js';

/** Stops a number that hardly varies from being magnified into noise. */
const LEAST_SPREAD = 0.05;

/** `encode`, keeping its vectors on disk, so that a run after a small edit encodes little. */
export function remembering(encode) {
  const folder = join(ROOT, 'node_modules/.cache/reader', digestOf(ENCODER_SOURCES));
  mkdirSync(folder, { recursive: true });
  return async (text) => {
    const file = join(folder, createHash('sha256').update(text).digest('hex'));
    if (!existsSync(file)) writeFileSync(file, await encode(text));
    return new Float32Array(Uint8Array.from(readFileSync(file)).buffer);
  };
}

/** The `centre` and `spread` that give these vectors a mean of 0 and a length of about 1. */
export function scaleOf(vectors) {
  const width = vectors[0].length;
  const [sums, squares] = [new Float64Array(width), new Float64Array(width)];
  for (const vector of vectors) {
    for (let at = 0; at < width; at += 1) {
      sums[at] += vector[at];
      squares[at] += vector[at] ** 2;
    }
  }
  const rounded = (value) => Number(value.toFixed(3));
  const centre = Array.from(sums, (sum) => sum / vectors.length);
  const deviation = (at) => Math.sqrt(squares[at] / vectors.length - centre[at] ** 2);
  return {
    centre: centre.map(rounded),
    spread: centre.map((_, at) => rounded((deviation(at) + LEAST_SPREAD) * Math.sqrt(width))),
  };
}
