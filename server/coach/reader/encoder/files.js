// The sentence encoder: all-MiniLM-L6-v2 (Apache 2.0), as 8-bit ONNX. The classifiers are trained
// on exactly these bytes, so no other file is ever used.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export const ENCODER = {
  name: 'Xenova/all-MiniLM-L6-v2',
  revision: '751bff37182d3f1213fa05d7196b954e230abad9',
  files: [
    {
      path: 'tokenizer.json',
      bytes: 711_661,
      sha256: 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
    },
    {
      path: 'onnx/model_quantized.onnx',
      bytes: 22_972_370,
      sha256: 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
    },
  ],
};

export const isIntact = (file, content) =>
  createHash('sha256').update(content).digest('hex') === file.sha256;

/** Resolves to the file's bytes. Rejects, in words for the operator, unless they are the right ones. */
export async function readEncoderFile(folder, file) {
  const path = join(folder, file.path);
  const content = await readFile(path).catch(({ code }) => {
    throw new Error(code === 'ENOENT' ? `${path} is missing` : `${path} cannot be read (${code})`);
  });
  if (!isIntact(file, content)) throw new Error(`${path} is damaged or is another model’s`);
  return content;
}
