import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

// The picker's own crop is square on iOS, so the app has its own.
const OPTIONS = { mediaTypes: ['images'], allowsEditing: false, exif: false };
const NO_CAMERA = { assets: [], problem: 'noCamera' };

/** Resolves to `{assets}`, empty if the athlete backed out, and perhaps a `problem`. */
export async function takePhoto() {
  try {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { assets: [], problem: 'cameraDenied' };
    return { assets: (await ImagePicker.launchCameraAsync(OPTIONS)).assets ?? [] };
  } catch {
    return NO_CAMERA;
  }
}

/** As `takePhoto`. The system's picker needs no permission, and a browser's ignores the `limit`. */
export async function chooseFromLibrary(limit = 1) {
  const several = { allowsMultipleSelection: limit > 1, selectionLimit: limit, orderedSelection: true };
  try {
    return { assets: (await ImagePicker.launchImageLibraryAsync({ ...OPTIONS, ...several })).assets ?? [] };
  } catch {
    return { assets: [], problem: 'notAnImage' };
  }
}

/** Android may end the app while the camera is open. The photo then waits here. */
export async function takeInterruptedPick() {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return { assets: result?.assets ?? [] };
}

export const openAppSettings = () => Linking.openSettings();
