import { workerData } from 'piscina';
import sharp from 'sharp';
import { boardText } from './layout/boardText.js';
import { decodePicture, encodePicture } from './picture.js';
import { isCancelled, markReading } from './progress.js';
import { loadModels } from './recognition/models.js';
import { readPicture, TooMuchText } from './recognition/readPicture.js';

class Cancelled extends Error {}

// No picture is opened twice, so a cache would only hold memory.
sharp.cache(false);
let loading;

/** Resolves to `{text, jpeg}`, or to `{refusal}` with a code from refusals.js. */
export async function scan({ bytes, progress }) {
  markReading(progress);
  loading ??= loadModels(workerData);
  const [models, upload] = await Promise.all([loading, decodePicture(bytes).catch(() => null)]);
  if (!upload) return { refusal: 'damagedImage' };

  const unlessCancelled = (run) => (input) => (isCancelled(progress) ? Promise.reject(new Cancelled()) : run(input));
  const watched = { ...models, detect: unlessCancelled(models.detect), recognise: unlessCancelled(models.recognise) };
  try {
    const { picture, lines } = await readPicture(watched, upload);
    return { text: boardText(lines, picture), jpeg: await encodePicture(picture) };
  } catch (error) {
    if (error instanceof Cancelled) return { refusal: 'cancelled' };
    if (error instanceof TooMuchText) return { refusal: 'tooMuchText' };
    throw error;
  }
}
