import { Image } from 'react-native';

/** Fetches a picture that needs headers. Resolves to its size, a `source` for <Image>, and `release`. */
export async function loadPrivateImage(uri, headers) {
  const { width, height } = await Image.getSizeWithHeaders(uri, headers);
  // Android sends a source's headers only when the source is a list.
  return { source: [{ uri, headers }], width, height, release: () => {} };
}
