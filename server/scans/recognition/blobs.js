import { boxAround, sumOf, tiltOf } from '../geometry.js';

const TEXT_CHANCE = 0.25;
const MIN_MEAN_CHANCE = 0.45;
const MIN_PIXELS = 12;
// A shorter blob, such as one digit, has no direction of its own.
const LINE_ASPECT = 2.5;
const MAX_TILT = Math.PI / 4;
// The detector marks only the core of a line; this grows it back to the letters' full size.
const GROWTH = 1.6;

/** Takes the patch of text pixels around `start` out of `chances`. */
function takePatch(chances, width, start) {
  const points = [];
  const pending = [start];
  while (pending.length > 0) {
    const at = pending.pop();
    if (!(chances[at] > TEXT_CHANCE)) continue;
    const x = at % width;
    points.push({ x: x + 0.5, y: Math.floor(at / width) + 0.5, chance: chances[at] });
    chances[at] = 0;
    pending.push(at - width, at + width);
    if (x > 0) pending.push(at - 1);
    if (x < width - 1) pending.push(at + 1);
  }
  return points;
}

function longAxisOf(points) {
  const meanX = sumOf(points, ({ x }) => x) / points.length;
  const meanY = sumOf(points, ({ y }) => y) / points.length;
  const shear = sumOf(points, ({ x, y }) => (x - meanX) * (y - meanY));
  const stretch = sumOf(points, ({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
  return Math.atan2(2 * shear, stretch) / 2;
}

function grownBox(points, angle) {
  const box = boxAround(points, angle);
  const [width, height] = [box.width + 1, box.height + 1];
  const margin = (GROWTH * width * height) / (width + height);
  return { ...box, width: width + margin, height: height + margin };
}

/** The boxes of text in the detector's map. `sideways` says that most lines run up or down it. */
export function boxesInMap(map, width) {
  const chances = Float32Array.from(map);
  const patches = [];
  for (let at = 0; at < chances.length; at++) {
    if (chances[at] <= TEXT_CHANCE) continue;
    const points = takePatch(chances, width, at);
    if (points.length < MIN_PIXELS || sumOf(points, ({ chance }) => chance) < MIN_MEAN_CHANCE * points.length) continue;
    const core = boxAround(points, longAxisOf(points));
    patches.push({ points, core, isLine: core.width > LINE_ASPECT * core.height });
  }

  const lines = patches.filter(({ isLine }) => isLine).map(({ core }) => core);
  const level = lines.filter(({ angle }) => Math.abs(angle) < MAX_TILT);
  const tilt = tiltOf(level);
  const lengthOf = (cores) => sumOf(cores, (core) => core.width);
  return {
    sideways: lengthOf(level) < lengthOf(lines) / 2,
    boxes: patches.map(({ points, core }) => grownBox(points, level.includes(core) ? core.angle : tilt)),
  };
}
