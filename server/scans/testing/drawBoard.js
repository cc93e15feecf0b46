import { createRequire } from 'node:module';
import sharp from 'sharp';

// A font from our own dependencies, so that a board looks the same on every computer.
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/barlow-condensed/500Medium/BarlowCondensed_500Medium.ttf',
);
const MARGIN_PX = 90;

export const WEEK = [
  'Monday\nAMRAP 12\n10 Thrusters\n15 Burpees',
  'Tuesday\nFor time\n21-15-9\nDeadlifts\nPull-ups',
  'Wednesday\nBack squat 5x5\n@70-80%',
  'Thursday\nEMOM 16\n12 Cal row\n15 Wall balls',
  'Friday\n5 Rounds\n400m Run\n25 Air squats',
];

/** A PNG of texts in columns, side by side. */
export async function drawBoard(columns, { width = 1400, height = 1000, textPx = 64, dark = false } = {}) {
  const texts = [columns].flat();
  const layers = texts.map((text, index) => ({
    input: {
      text: {
        text: `<span foreground="${dark ? '#dddddd' : '#1a2a66'}" letter_spacing="2048">${text}</span>`,
        font: `Barlow Condensed Medium ${textPx}`,
        fontfile: FONT_FILE,
        spacing: Math.round(textPx / 3),
        rgba: true,
      },
    },
    left: MARGIN_PX + Math.round((index * (width - MARGIN_PX)) / texts.length),
    top: 2 * MARGIN_PX,
  }));
  const background = dark ? '#111111' : '#ecebe6';
  return sharp({ create: { width, height, channels: 3, background } })
    .composite(layers)
    .png()
    .toBuffer();
}

export const drawWeek = () => drawBoard(WEEK, { width: 2400, height: 1400, textPx: 52 });

export function formWith(bytes, field = 'image') {
  const form = new FormData();
  form.append(field, new Blob([bytes]), 'board');
  return form;
}
