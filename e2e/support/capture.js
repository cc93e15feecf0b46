import { button, tap } from './steps.js';

export const asFile = (buffer, name = 'board.png', mimeType = 'image/png') => ({ name, mimeType, buffer });

/** Answers the picker that the named button opens. */
export async function choosePictures(page, files, from = 'Choose from library') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, from);
  await (await chooser).setFiles(files);
}

/** From Today to the preview of a picture. */
export async function startScan(page, picture) {
  await tap(page, 'Scan');
  await choosePictures(page, asFile(picture));
  await button(page, 'Read').waitFor();
}
