import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const IOS_TYPES = { 'application/json': 'public.json', 'text/csv': 'public.comma-separated-values-text' };

/** Hands a text file to the athlete: the share sheet on a phone, a download on the web. */
export async function offerFile({ name, mimeType, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: IOS_TYPES[mimeType], dialogTitle: name });
}

/** Resolves to {bytes, text()}, or to null if nothing was chosen. */
export async function pickFile() {
  // Any type, because Android's providers often label JSON as something else.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets?.length) return null;
  const file = new File(assets[0].uri);
  return { bytes: file.size, text: () => file.text() };
}
