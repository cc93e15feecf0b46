import { roundTo } from '@core/numbers';
import { BACK, FRONT } from './figureDrawing';

function readPoints(shape, side) {
  return shape.split(' ').map((point) => {
    const [x, y] = point.split(',').map(parseFloat);
    return { x: x * side, y, isCorner: point.endsWith('!') };
  });
}

/** The Bézier handle that leaves `point` for `next`, in line with the neighbours on either side of it. */
function handle(previous, point, next) {
  const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
  const reach = point.isCorner ? 0 : distance(point, next) / 3 / distance(previous, next);
  const along = (axis) => roundTo(point[axis] + (next[axis] - previous[axis]) * reach, 1);
  return `${along('x')} ${along('y')}`;
}

function ring(points) {
  const at = (index) => points[(index + points.length) % points.length];
  const curves = points.map((from, index) => {
    const to = at(index + 1);
    return `C${handle(at(index - 1), from, to)} ${handle(at(index + 2), to, from)} ${to.x} ${to.y}`;
  });
  return `M${points[0].x} ${points[0].y}${curves.join('')}Z`;
}

const bothHalves = (shapes) => shapes.flatMap((shape) => [1, -1].map((side) => ring(readPoints(shape, side)))).join('');

const pathsOf = ({ outline, muscles }) => ({
  outline: bothHalves([outline]),
  parts: Object.entries(muscles).map(([muscle, shapes]) => ({ muscle, path: bothHalves(shapes) })),
});

/** Each view as SVG path data: its `outline`, and its `parts` from the lowest layer up. */
export const FIGURE_PATHS = { front: pathsOf(FRONT), back: pathsOf(BACK) };
