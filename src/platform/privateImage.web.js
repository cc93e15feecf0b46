import { Image } from 'react-native';

const sizeOf = (uri) =>
  new Promise((resolve, reject) => Image.getSize(uri, (width, height) => resolve({ width, height }), reject));

// An <img> can't send headers, so the picture is fetched first and shown from memory.
export async function loadPrivateImage(url, headers) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  const uri = URL.createObjectURL(await response.blob());
  return { source: { uri }, ...(await sizeOf(uri)), release: () => URL.revokeObjectURL(uri) };
}
