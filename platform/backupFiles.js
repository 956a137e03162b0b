import { MAX_RESTORE_MEGABYTES } from '../constants/limits';
import { readRawValues } from '../storage/values';
import { exportOf, FILE_FORMAT, RAW_FORMAT } from '../utils/backup/exportFile';
import { dayAt } from '../utils/days/zones';
import { Refusal } from '../utils/operations/refusal';
import { loadSchemas } from '../utils/schemas/load';
import { deviceZone } from './clock';
import { pickFile, shareJsonFile } from './files';

async function share(name, content) {
  const fileName = `${name}-${dayAt(Date.now(), deviceZone())}.json`;
  try {
    await shareJsonFile(fileName, JSON.stringify(content, null, 1));
  } catch (cause) {
    throw new Error('The file could not be shared. Your data is unchanged.', { cause });
  }
}

export const shareExport = (records) => share(FILE_FORMAT, exportOf(records, Date.now()));

export const shareRawData = async () =>
  share(RAW_FORMAT, { format: RAW_FORMAT, values: await readRawValues() });

/** The records in a file that the user picks, or null if they pick none. */
export async function pickExport() {
  // Any type: mail and cloud apps often pass JSON on as plain text or as bytes.
  const file = await pickFile();
  if (!file) return null;
  if (file.size > MAX_RESTORE_MEGABYTES * 1024 * 1024) {
    throw new Refusal(`This file can’t be restored: it is over ${MAX_RESTORE_MEGABYTES} MB.`);
  }
  const { readExport } = await loadSchemas();
  return readExport(await file.arrayBuffer());
}
