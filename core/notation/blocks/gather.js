// Statements into drafts: decides where one block ends and the next begins.
import { LIMITS } from '../../limits.js';
import { hasAmount, hasLoad } from '../lines/readLine.js';
import { addNote, isNamedLine, newDay, openNextPart, openSection } from './day.js';
import { isClocked, repeats } from './draft.js';
import { applyLoads } from './laterLoads.js';
import { placeClock, placeExplanation } from './placeClock.js';
import { placeLabel } from './placeLabel.js';
import { placeLine } from './placeLine.js';
import { placeRest } from './placeRest.js';
import { withTimetables } from './timetable.js';

const STATEMENTS_LOOKED_AHEAD = 12;

function placeName(day, { title, race }) {
  const { draft } = day;
  const isWaiting = draft.lines.length === 0 && !['untimed', 'aside'].includes(draft.section);
  if (isWaiting && draft.named) draft.notes.push(draft.title);
  Object.assign(isWaiting ? draft : openSection(day, 'workout'), { title, named: true, race });
}

function placeLink(day, statement, next) {
  const { draft } = day;
  Object.assign(day, { linking: true, listing: true });
  draft.inner = null;
  const isDone = draft.lines.length > 0 && !isClocked(draft) && (repeats(draft) || draft.clock.building);
  if (isNamedLine(next) && isDone) openNextPart(day);
}

const BY_TYPE = {
  heading: (day, { section, title, slot }) => openSection(day, section, title, slot),
  name: placeName,
  label: placeLabel,
  clock: placeClock,
  explanation: placeExplanation,
  rest: placeRest,
  link: placeLink,
  line: placeLine,
  loads: (day, { loads }) => applyLoads(day.drafts, loads),
  score: (day, { scoreType }) => (day.draft.clock.scoreType ??= scoreType),
  note: addNote,
  remark: addNote,
};

function isTelling({ type, kind, line }) {
  if (type === 'label') return kind === 'part' || kind === 'end';
  if (type === 'line') return line.movement == null ? hasAmount(line) : !line.doubtful || hasLoad(line);
  return !['note', 'remark', 'score', 'loads'].includes(type);
}

/** What a statement is judged by: the next one for a label, and otherwise the next that is more than a remark. */
function nextAfter(statements, index) {
  const { type } = statements[index];
  if (type === 'label' || type === 'note') return statements[index + 1];
  return statements.slice(index + 1, index + STATEMENTS_LOOKED_AHEAD).find(isTelling);
}

/** "Four AMRAPs in 21 minutes" straight above the first of them only sums them up. */
const isSummary = ({ lines, rows, notes, title, restAfter }, next) =>
  lines.length === 0 &&
  rows.size === 1 &&
  (notes.length > 0 || title != null) &&
  !restAfter &&
  next?.lines.length > 0 &&
  !next.headed;

/** Under "Scaling" or "Notes" everything is a remark, up to the next part. */
const endsAside = ({ type, kind }) => type === 'heading' || type === 'name' || kind === 'part';

/** Past a limit, rows are only collected, to be kept as a note. */
const isFull = ({ drafts, draft }, { type }) =>
  drafts.length > 2 * LIMITS.blocksPerWorkout || (draft.lines.length > 2 * LIMITS.linesPerBlock && type !== 'heading');

export function gatherDrafts(written) {
  const statements = withTimetables(written);
  const day = newDay();
  statements.forEach((statement, index) => {
    if (!isFull(day, statement) && (day.draft.section !== 'aside' || endsAside(statement))) {
      BY_TYPE[statement.type](day, statement, nextAfter(statements, index), statements[index - 1]);
    }
    if (statements[index + 1]?.row !== statement.row && statement.type !== 'label') day.turn = null;
    day.draft.rows.add(statement.row);
  });
  day.drafts.forEach((draft, index) => (draft.isSummary = isSummary(draft, day.drafts[index + 1])));
  return day.drafts.filter((draft) => draft.rows.size > 0 || draft.lines.length > 0);
}
