import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { croppedRegion, readableSize } from './pictures.js';

const side = fc.integer({ min: 1, max: 40_000 });
const sizes = fc.record({ width: side, height: side });
const edges = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { minLength: 2, maxLength: 2 });

test('a photo shrinks, and a long screenshot keeps a width that can be read', () => {
  assert.deepEqual(readableSize({ width: 4000, height: 3000 }), { width: 2400, height: 1800 });
  assert.deepEqual(readableSize({ width: 1080, height: 10_780 }), { width: 1080, height: 10_780 });
  assert.deepEqual(readableSize({ width: 390, height: 520 }), { width: 390, height: 520 });
});

test('any crop keeps at least one pixel, all inside the picture', () => {
  const holds = (size, across, down) => {
    const [[left, right], [top, bottom]] = [across, down].map((pair) => pair.sort((a, b) => a - b));
    const { originX, originY, width, height } = croppedRegion({ left, top, right, bottom }, size);
    return width >= 1 && height >= 1 && originX + width <= size.width && originY + height <= size.height;
  };
  fc.assert(fc.property(sizes, edges, edges, holds), { seed: 7 });
});
