import { useFonts } from 'expo-font';

/** Whether text can be drawn yet. A phone keeps the fallback for any text drawn before its font has loaded. */
export function useFontsSettled(filesByFamily) {
  const [loaded, failed] = useFonts(filesByFamily);
  return loaded || Boolean(failed);
}
