import { rotate } from '../geometry.js';

const MAX_TAPS_A_SIDE = 3;

/**
 * A tilted box of an RGB picture as a model's input: blue, green and red planes of the given size, from -1 to 1.
 * Past the picture's edge its last pixel repeats.
 */
export function sampleBox(picture, box, width, height) {
  const along = rotate({ x: box.width / width, y: 0 }, box.angle);
  const across = rotate({ x: 0, y: box.height / height }, box.angle);
  // Several taps for each pixel, or thin strokes would fall between them when the picture shrinks.
  const taps = Math.min(MAX_TAPS_A_SIDE, Math.ceil(box.height / height - 0.25) || 1);
  const gain = 2 / (255 * taps * taps);
  const area = width * height;
  const planes = new Float32Array(3 * area).fill(-1);
  const { data } = picture;
  const lastX = picture.width - 1.001;
  const lastY = picture.height - 1.001;
  const stride = 3 * picture.width;

  for (let row = 0; row < height * taps; row++) {
    const down = (row + 0.5) / taps - height / 2;
    const rowStart = Math.floor(row / taps) * width;
    for (let column = 0; column < width * taps; column++) {
      const right = (column + 0.5) / taps - width / 2;
      const x = Math.min(lastX, Math.max(0, box.x + right * along.x + down * across.x - 0.5));
      const y = Math.min(lastY, Math.max(0, box.y + right * along.y + down * across.y - 0.5));
      const partX = x - Math.floor(x);
      const partY = y - Math.floor(y);
      const from = Math.floor(y) * stride + 3 * Math.floor(x);
      const to = rowStart + Math.floor(column / taps);
      for (let channel = 0; channel < 3; channel++) {
        const at = from + channel;
        const upper = data[at] + (data[at + 3] - data[at]) * partX;
        const lower = data[at + stride] + (data[at + stride + 3] - data[at + stride]) * partX;
        planes[(2 - channel) * area + to] += (upper + (lower - upper) * partY) * gain;
      }
    }
  }
  return { planes, width, height };
}
