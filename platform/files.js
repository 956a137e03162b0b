import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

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

/** The file that the user picks, of any type, as a Blob. Null if they pick none. */
export async function pickFile() {
  // Expo Go on Android may not read the picker's copy, and Android can read the original.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'android' });
  return assets?.length ? new File(assets[0].uri) : null;
}
