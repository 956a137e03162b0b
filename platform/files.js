import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a JSON file to the user through the share sheet. */
export async function shareJsonFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Removes the copies that sharing and picking leave in the app's cache. */
export function removeFileCopies() {
  for (const entry of Paths.cache.list()) {
    if (entry.name === 'DocumentPicker' || entry.name.endsWith('.json')) entry.delete();
  }
}

/** A file from the document picker, as a Blob. */
export const blobOf = (asset) => new File(asset.uri);
