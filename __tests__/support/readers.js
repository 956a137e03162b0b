import { loadEncoder } from '../../server/coach/reader/encoder/load.js';
import { createReader } from '../../server/coach/reader/reader.js';
import { readSettings } from '../../server/settings.js';

export const wordsReader = await createReader(null);

export const ENCODER_FOLDER = readSettings({ ENCODER_DIR: process.env.ENCODER_DIR }).encoder
  ?.folder;

/** Null on a machine that has no encoder, unless REQUIRE_ENCODER says that it must have one. */
export async function encoderReader() {
  try {
    return await createReader(await loadEncoder(ENCODER_FOLDER));
  } catch (error) {
    if (process.env.REQUIRE_ENCODER) throw error;
    return null;
  }
}
