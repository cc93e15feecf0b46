import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { croppedRegion, readableSize } from '@core/pictures';

/** The cropped picture as an upright JPEG of a size worth sending: `{uri, width, height}`. It outlives a restart. */
export async function shrinkPicture(uri, crop, quality) {
  // Decoded pictures are tens of megabytes, too much to leave to the garbage collector.
  const held = [];
  const hold = (shared) => held[held.push(shared) - 1];
  try {
    // The picker's own width and height can be those from before the photo is turned upright.
    const upright = hold(await hold(ImageManipulator.manipulate(uri)).renderAsync());
    const region = croppedRegion(crop, upright);
    const steps = hold(ImageManipulator.manipulate(upright)).crop(region).resize(readableSize(region));
    const saved = await hold(await steps.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    for (const shared of held) shared.release();
  }
}

/** The system may empty the cache that shrunken pictures are in. */
export const pictureExists = ({ uri }) => new File(uri).exists;

// Expo's fetch takes a File, and throws on React Native's {uri, name, type}.
export const formPartOf = async ({ uri }) => new File(uri);
