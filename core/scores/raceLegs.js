import { findMovement } from '../movements/index.js';

/** A race's splits as `{ movement, isRun, sec }`. Null for other work, or where a missed tap left them out of step. */
export function raceLegs([block, ...linked], { splitsSec }) {
  if (linked.length > 0 || block.format !== 'racesim' || splitsSec.length !== block.lines.length) return null;
  return block.lines.map(({ movement }, index) => ({
    movement,
    isRun: findMovement(movement)?.pattern === 'run',
    sec: splitsSec[index],
  }));
}
