import { rotate, tiltOf } from '../geometry.js';
import { passagesOf } from './columns.js';
import { splitByDay } from './days.js';
import { withoutStatusBar, withoutStrayLines } from './strayLines.js';

function levelled(boxes) {
  const tilt = tiltOf(boxes);
  return boxes.map((box) => ({ ...box, ...rotate(box, -tilt), angle: box.angle - tilt }));
}

const textOfBoxes = (boxes) =>
  passagesOf(boxes)
    .map((lines) => withoutStrayLines(lines).join('\n').trim())
    .filter(Boolean)
    .join('\n\n');

/** Boxes of recognised text, in a picture of `size`, as the text that a coach would have typed. */
export function boardText(boxes, size) {
  const { rest, days } = splitByDay(levelled(withoutStatusBar(boxes, size)));
  const dayTexts = days.map((day) => `${day.label.text}\n${textOfBoxes(day.boxes)}`);
  return [textOfBoxes(rest), ...dayTexts].join('\n\n').trim();
}
