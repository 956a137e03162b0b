// The overflow holds the pages that AsyncStorage has no room for. On a phone it is a folder.
import { Directory, File, Paths } from 'expo-file-system';

const RESERVE_BYTES = 1024 * 1024;

const folder = () => new Directory(Paths.document, 'overflow');
const fileFor = (key) => new File(folder(), key.replaceAll(':', '_'));
const reserve = () => new File(Paths.document, 'reserve');

function remove(file) {
  if (file.exists) file.delete();
}

/** Holds some of the disk in a blank file, which is given up when the whole phone is full. */
export async function reserveRoom() {
  const file = reserve();
  if (file.exists && file.size === RESERVE_BYTES) return;
  file.create({ overwrite: true });
  file.write(new Uint8Array(RESERVE_BYTES));
}

export async function overflowKeys() {
  const files = folder().exists ? folder().list() : [];
  return files.map(({ name }) => name.replaceAll('_', ':'));
}

export async function readOverflow(key) {
  const file = fileFor(key);
  return file.exists ? file.text() : null;
}

export async function writeOverflow(pairs) {
  remove(reserve());
  for (const [key, text] of pairs) {
    const file = fileFor(key);
    file.create({ overwrite: true, intermediates: true });
    file.write(text);
  }
}

export const removeOverflow = async (keys) => keys.map(fileFor).forEach(remove);
