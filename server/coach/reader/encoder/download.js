import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ENCODER, isIntact, readEncoderFile } from './files.js';

/** A hub that is silent for this long is given up on, so that a start never hangs on it. */
const SILENCE_MS = 8000;

async function fetchFile(hubUrl, file, onBytes) {
  const control = new AbortController();
  const silence = setTimeout(() => control.abort(new Error('no answer')), SILENCE_MS);
  try {
    const url = `${hubUrl}/${ENCODER.name}/resolve/${ENCODER.revision}/${file.path}`;
    const response = await fetch(url, { signal: control.signal });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    const chunks = [];
    let length = 0;
    for await (const chunk of response.body) {
      silence.refresh();
      chunks.push(chunk);
      length += chunk.length;
      if (length > file.bytes) break;
      onBytes(chunk.length);
    }
    const content = Buffer.concat(chunks);
    if (!isIntact(file, content)) throw new Error(`${file.path} arrived damaged`);
    return content;
  } finally {
    clearTimeout(silence);
  }
}

/** Another process may be reading the folder, so a file appears there whole or not at all. */
async function writeWhole(path, content) {
  const draft = `${path}.${randomUUID()}`;
  try {
    await writeFile(draft, content);
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Fetches each file that is missing or damaged. `onProgress` gets the bytes so far, and in all. */
export async function downloadEncoder({ folder, hubUrl }, onProgress) {
  const reads = await Promise.allSettled(
    ENCODER.files.map((file) => readEncoderFile(folder, file)),
  );
  const wanted = ENCODER.files.filter((_, index) => reads[index].status === 'rejected');
  const total = wanted.reduce((sum, { bytes }) => sum + bytes, 0);
  let received = 0;
  for (const file of wanted) {
    const path = join(folder, file.path);
    await mkdir(dirname(path), { recursive: true });
    const content = await fetchFile(hubUrl, file, (bytes) =>
      onProgress((received += bytes), total),
    );
    await writeWhole(path, content);
  }
}
