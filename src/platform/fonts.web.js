import { useEffect } from 'react';

/** A browser swaps each font in when it arrives, so nothing waits. */
export function useFontsSettled(filesByFamily) {
  useEffect(() => {
    for (const [family, url] of Object.entries(filesByFamily)) {
      const face = new FontFace(family, `url("${url}")`, { display: 'swap' });
      document.fonts.add(face);
      face.load().catch(() => {});
    }
  }, [filesByFamily]);
  return true;
}
