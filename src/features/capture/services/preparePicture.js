import { LIMITS } from '@core/limits';
import { NO_CROP } from '@core/pictures';
import { shrinkPicture } from '@/platform/pictures';

const JPEG_QUALITY = 0.85;

/** Resolves to `{picture}`, ready to send, or to `{problem}`. */
export async function cropPicture(uri, crop) {
  try {
    return { picture: await shrinkPicture(uri, crop, JPEG_QUALITY) };
  } catch {
    return { problem: 'notAnImage' };
  }
}

/** As `cropPicture`, for the whole of what the picker gave. */
export async function preparePicture({ uri, fileSize, width, height, mimeType }) {
  if (fileSize > LIMITS.imageBytes) return { problem: 'imageTooLarge' };
  if (width * height > LIMITS.imagePixels) return { problem: 'tooManyPixels' };
  const outcome = await cropPicture(uri, NO_CROP);
  // Phones open HEIC, and most browsers don't.
  return outcome.problem && /hei[cf]/.test(mimeType) ? { problem: 'heicImage' } : outcome;
}
