import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_GRACE_MS = 60_000;

/** Hands a JSON file to the user as a download. */
export async function shareJsonFile(name, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

/** A browser leaves no copies behind. */
export function removeFileCopies() {}

export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0]?.file ?? null;
}
