// Draws every icon from assets/icon.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { colors } from '../src/shared/theme/tokens.js';
import { ROOT } from './lib/run.js';

const drawing = readFileSync(join(ROOT, 'assets/icon.svg'), 'utf8');
const silhouette = drawing.replace(/#[0-9A-F]{6}/g, '#FFFFFF');

const ICONS = [
  { file: 'assets/icon.png', size: 1024, margin: 0.06, background: colors.page },
  // Android masks an adaptive icon down to its middle two thirds.
  { file: 'assets/adaptive-icon.png', size: 1024, margin: 0.19 },
  { file: 'assets/notification-icon.png', size: 96, margin: 0, source: silhouette },
  { file: 'public/icon.png', size: 512, margin: 0.06, background: colors.page },
];

for (const { file, size, margin, background, source = drawing } of ICONS) {
  const edge = Math.round(size * margin);
  const padded = await sharp(Buffer.from(source))
    .resize(size - 2 * edge)
    .extend({ top: edge, bottom: edge, left: edge, right: edge, background: '#0000' })
    .toBuffer();
  await (background ? sharp(padded).flatten({ background }) : sharp(padded)).png().toFile(join(ROOT, file));
}
