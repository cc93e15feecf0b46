// A HYROX simulation: runs with the race's stations between them.
import { hyroxBlock, isRunLeg } from '../../hyrox.js';
import { findMovement } from '../../movements/index.js';

const NAMES_A_RACE = /\b(hyrox|race) ?(sim|race|doubles|relay|pro|open)|\b(mini|half|full|demi)[ -]hyrox|simulat/i;
const FEWEST_STATIONS = 3;

const STATION_WORDS = [/ski/, /sled push/, /sled (pull|drag)/, /burpee broad/, /^row/, /farmer/, /lunge/, /wall ball/];
const stationOf = (line) => STATION_WORDS.findIndex((words) => words.test(findMovement(line.movement)?.name ?? '')) + 1;

/** The block as a race where the text calls it one, or where it is the whole course. */
export function asRace(block, text) {
  if (block.format !== 'fortime' || block.rounds > 1 || block.repScheme) return block;
  const stations = new Set(block.lines.map(stationOf).filter(Boolean));
  const wholeCourse = stations.size === STATION_WORDS.length;
  if (!wholeCourse && !(stations.size >= FEWEST_STATIONS && NAMES_A_RACE.test(text))) return block;

  // "8 × 1 km run" above the stations means one before each.
  const runs = block.lines.filter(isRunLeg);
  const others = block.lines.filter((line) => !isRunLeg(line));
  const runsFirst = runs.length === others.length && block.lines.slice(0, runs.length).every(isRunLeg);
  const legs = runsFirst ? others.flatMap((line, index) => [runs[index], line]) : block.lines;
  let station = 0;
  return {
    ...block,
    format: 'racesim',
    lines: legs.map((line) => (isRunLeg(line) ? line : { ...line, station: ++station })),
  };
}

/** The standard race for a name such as "HYROX", "half hyrox" or "Hyrox women pro", or null. */
export function raceNamed(name) {
  const words = name.toLowerCase().match(/[a-z]+/g) ?? [];
  const allowed = /^(hyrox|half|full|sim|simulation|race|open|pro|men|women|s|mens|womens)$/;
  if (!words.includes('hyrox') || !words.every((word) => allowed.test(word))) return null;
  const division = (/women/i.test(name) ? 'women' : 'men') + (words.includes('pro') ? 'Pro' : 'Open');
  return hyroxBlock({ division, half: words.includes('half') });
}
