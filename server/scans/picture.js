// A picture is {data, width, height}: RGB bytes, row by row. It has no metadata, so nor has anything made from it.
import sharp from 'sharp';
import { LIMITS } from '../../core/limits.js';
import { readableSize } from '../../core/pictures.js';

const STORED_QUALITY = 75;

const opened = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 3 } });

async function pictureOf(image) {
  const { data, info } = await image.raw({ depth: 'uchar' }).toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export async function decodePicture(bytes) {
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.imagePixels });
  const size = readableSize((await image.metadata()).autoOrient);
  return pictureOf(
    image
      .resize({ ...size, fit: 'fill' })
      .flatten({ background: 'white' })
      .toColourspace('srgb'),
  );
}

/** Clockwise, by a multiple of 90 degrees. */
export const turnPicture = (picture, degrees) => pictureOf(opened(picture).rotate(degrees));

export const encodePicture = (picture) => opened(picture).jpeg({ quality: STORED_QUALITY }).toBuffer();
