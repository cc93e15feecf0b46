// Statements into drafts: decides where one block ends and the next begins.
import { REST } from '../../records/formats.js';
import { hasAmount, hasLoad } from '../lines/readLine.js';
import {
  clashes,
  hasOnlySubject,
  isBare,
  isClocked,
  isLift,
  isPaced,
  isStrengthWork,
  mergeClock,
  newDraft,
  opensBlock,
  takesBareLines,
} from './draft.js';
import { applyLoads, shareLoad } from './laterLoads.js';

const SHORTEST_TIME_SLOT_SEC = 240;
const LOOKAHEAD = 12;

const isNamedLine = (statement) => statement?.type === 'line' && statement.line.movement != null;
const isSetRow = (statement) =>
  statement?.type === 'line' && statement.line.movement == null && hasAmount(statement.line);
const isEmpty = (draft) => draft.lines.length === 0 && Object.keys(draft.clock).length === 0;
const repeats = ({ clock }) => (clock.rounds ?? clock.count) > 1 || clock.repScheme != null;

/** Begins a block. A draft with nothing in it but a title and notes becomes that block. */
function open(day, more) {
  if (isEmpty(day.draft) && day.draft.section !== 'untimed') return Object.assign(day.draft, more);
  day.draft = newDraft(day.draft.section, more);
  day.drafts.push(day.draft);
  return day.draft;
}

function openSection(day, section, title) {
  const previous = day.draft;
  const carried = previous.lines.length === 0 &&
    previous.clock.teamSize && { clock: { teamSize: previous.clock.teamSize } };
  day.draft = newDraft(section, { title, headed: true, ...carried });
  day.drafts.push(day.draft);
}

/** Continues on the same clock where the block before was for time and no rest came between. */
function openNext(day, clock = {}) {
  const { draft } = day;
  const chained =
    !isClocked(draft) &&
    !isStrengthWork(draft) &&
    draft.lines.length > 0 &&
    !draft.restAfter &&
    draft.section !== 'untimed';
  const continues = clock.format == null && !isPaced({ clock }) && !clock.inSets && !clock.window;
  const linked = chained && (continues || (day.linking && clock.format === 'fortime'));
  open(day, linked ? { linked } : {});
}

const addNote = (day, { text, row }) => day.draft.notes.push(text ?? row.raw);

function clockBelongsHere(day, { clock, row }, next) {
  const { draft } = day;
  const clash = clashes(draft.clock, clock);
  if (draft.lines.length === 0) return !clash && !(draft.section === 'untimed' && draft.rows.size > 1 && clock.format);
  if (!opensBlock(clock))
    return !(clock.teamSize && (next?.type === 'clock' || isNamedLine(next)) && !hasOnlySubject(draft));
  if (draft.restAfter && (next?.type === 'clock' || isNamedLine(next))) return false;
  const prescribed = draft.clock.building || draft.clock.repScheme != null;
  if (hasOnlySubject(draft) && !prescribed) return !clash;
  if (!isNamedLine(next) && next?.type !== 'clock') return true;
  const pacesLift =
    isStrengthWork(draft) && !clash && !isPaced(draft) && (clock.every != null || clock.format === 'emom');
  if (pacesLift && next.row !== row && (clock.rounds ?? clock.count ?? clock.total) == null) return true;
  return clock.building && isStrengthWork(draft) && next.row !== row && !draft.clock.building;
}

/** "3 rounds of" inside an AMRAP, or "every 2:00, 5 burpees" inside a task, is no block of its own. */
function isNested(day, { clock }, next) {
  const { draft } = day;
  if (draft.restAfter || draft.section === 'untimed') return false;
  const interrupts =
    isPaced({ clock }) &&
    !clock.work &&
    clock.format !== 'tabata' &&
    (clock.rounds ?? clock.count ?? clock.total) == null;
  if (interrupts)
    return ['fortime', 'amrap'].includes(draft.clock.format) && draft.lines.length > 0 && next?.type !== 'clock';
  const onlyRounds = clock.rounds != null && clock.format == null && !isPaced({ clock }) && !clock.total;
  if (draft.clock.format === 'amrap' && draft.clock.total)
    return onlyRounds && !clock.inSets && isNamedLine(next) && (draft.lines.length === 0 || day.linking);
  return false;
}

const STEPS = {
  heading: (day, { section, title }) => openSection(day, section, title),

  name(day, { title }) {
    const { draft } = day;
    const introduced = draft.lines.length === 0 && !['untimed', 'aside'].includes(draft.section);
    if (introduced && !draft.named) Object.assign(draft, { title, named: true });
    else if (introduced) draft.notes.push(title);
    else {
      openSection(day, 'workout', title);
      day.draft.named = true;
    }
  },

  label(day, statement, next) {
    const { kind, label } = statement;
    const { draft } = day;
    const line = next?.type === 'line' ? next.line : null;
    const takesTurn = isPaced(draft) && (line != null || next?.type === 'rest');
    if (
      kind === 'turn' ||
      (takesTurn && (kind === 'item' || kind === 'paired') && (draft.lines.length === 0 || draft.turns))
    ) {
      day.turn = label;
      draft.turns = (draft.turns ?? 0) + 1;
    } else if (kind === 'end') {
      if (draft.lines.length > 0 && repeats(draft)) openNext(day);
      else if (repeats(draft) && !isClocked(draft)) day.waiting = draft.clock;
      if (day.waiting) draft.clock = { format: 'fortime', ...(draft.clock.cap && { cap: draft.clock.cap }) };
      day.remark = label;
    } else if (kind === 'paired') {
      if (label.endsWith('1') && draft.lines.length > 0) open(day);
      day.draft.superset = true;
    } else if (
      kind === 'part' ||
      (kind === 'item' &&
        /[a-f]/i.test(label) &&
        !(line && !line.sets && !isBare(line) && !isEmpty(draft) && !isStrengthWork(draft)))
    ) {
      if (!isEmpty(draft) || draft.section === 'untimed')
        openSection(day, draft.section === 'strength' ? 'strength' : 'workout');
      day.draft.title ??= label;
    } else if (kind === 'stamp') {
      if (next?.type === 'clock' && draft.lines.length > 0) open(day);
      addNote(day, { text: label });
    } else if (kind === 'set') day.setLabel = label;
  },

  clock(day, statement, next) {
    const { clock, title, row } = statement;
    if (isNested(day, statement, next)) {
      day.remark = next?.row === row || !isNamedLine(next) ? null : day.remark;
      return addNote(day, statement);
    }
    if (!clockBelongsHere(day, statement, next)) openNext(day, clock);
    else if (day.draft.lines.length > 0 && clashes(day.draft.clock, clock)) return addNote(day, statement);
    const { draft } = day;
    // Work with a clock of its own is the end of a warm-up that had already begun.
    if (draft.section === 'untimed' && !draft.headed && clock.format) draft.section = 'workout';
    if (mergeClock(draft, clock).lost) addNote(day, statement);
    if (title && draft.title == null) draft.title = title;
    else if (title) draft.notes.push(title);
    day.linking = false;
  },

  explanation(day, { clock, lines }) {
    if (day.draft.clock.format !== 'deathby' && day.draft.lines.length > 0) open(day);
    mergeClock(day.draft, clock);
    if (day.draft.lines.length === 0) day.draft.lines.push(...lines);
  },

  rest(day, statement, next) {
    const { time, scope } = statement;
    const { draft } = day;
    const line = { movement: REST, duration: time };
    if (day.turn) return addLine(day, line);
    if (scope === 'movements') return;
    if (scope === 'rounds' || (draft.lines.length === 0 && !isEmpty(draft))) return void (draft.clock.rest ??= time);
    if (draft.lines.length === 0) {
      const before = day.drafts.findLast((other) => other.lines.length > 0);
      return before && !before.restAfter ? void (before.restAfter = time) : addNote(day, statement);
    }
    const lifting = isStrengthWork(draft) || draft.clock.inSets;
    const moreLines = isNamedLine(next) && !isBare(next.line) && next.line.sets == null;
    const moreParts =
      next?.type === 'link' ||
      isNamedLine(next) ||
      (next?.type === 'clock' && opensBlock(next.clock) && !/^repeat/i.test(next.row.text));
    const restsInside = draft.lines.some((other) => other.movement === REST);
    if (scope === 'parts') draft.restAfter = time;
    else if (moreLines || isSetRow(next) || (restsInside && !moreParts)) addLine(day, line);
    else if (
      !draft.clock.rest &&
      !isPaced(draft) &&
      (moreParts ? lifting : repeats(draft) || lifting || next?.type === 'clock')
    )
      draft.clock.rest = time;
    else draft.restAfter = time;
  },

  link(day, statement, next) {
    day.linking = true;
    if (isNamedLine(next) && repeats(day.draft) && day.draft.lines.length > 0 && !isClocked(day.draft)) openNext(day);
  },

  line: placeLine,
  loads: (day, { loads }) => applyLoads(day.drafts, loads),
  score: (day, { scoreType }) => void (scoreType && (day.draft.clock.scoreType = scoreType)),
  note: addNote,
};

function addLine(day, line) {
  const note = [day.remark, line.note].filter(Boolean).join(', ');
  day.draft.lines.push({ ...line, ...(day.turn && { turn: day.turn }), ...(note && { note }) });
  Object.assign(day, { turn: null, remark: null, linking: false, setLabel: null });
}

/** A row of numbers alone: one more set of the lift above, or a load for the lines above. */
function placeUnnamed(day, statement) {
  const { line } = statement;
  const { draft } = day;
  const lift =
    draft.lines.findLast((other) => other.movement !== REST) ??
    draft.subject ??
    (draft.title && draft.lines.length === 0 && hasLoad(line) ? { movement: draft.title.toLowerCase() } : null);
  if (!lift) return addNote(day, statement);
  if (!hasAmount(line) && !day.setLabel)
    return shareLoad(draft, line) && !line.note ? undefined : addNote(day, statement);
  const isSet =
    hasLoad(line) || line.sets != null || line.scheme != null || day.setLabel || (lift.subject && line.reps != null);
  if (!isSet || (!lift.subject && !isLift(lift) && !lift.ofSubject)) return addNote(day, statement);
  addLine(day, { ...line, movement: lift.movement, ofSubject: true });
}

function placeLine(day, statement, next, previous) {
  const { draft } = day;
  let { line } = statement;
  if (line.movement == null) return placeUnnamed(day, statement);
  const follows =
    ['line', 'clock', 'label', 'link', 'rest'].includes(previous?.type) || previous?.row === statement.row;
  const listed = day.turn || previous?.row === statement.row;

  // "Deadlift 15 min" is the class's time for it, not a quarter of an hour of deadlifts.
  const timeSlot =
    line.duration?.sec >= SHORTEST_TIME_SLOT_SEC &&
    !line.max &&
    (isLift(line) || next?.type === 'clock') &&
    !listed &&
    !/^[\d:]/.test(statement.text ?? '0');
  if (timeSlot) {
    openSection(day, 'strength', statement.text);
    day.draft.subject = { movement: line.movement, subject: true };
    return;
  }
  if (line.doubtful) {
    const between = takesBareLines(draft) && follows && isNamedLine(next) && !next.line.doubtful;
    const heads = isSetRow(next) && next.line.sets != null;
    if (
      !(listed && previous.type !== 'heading' && !isEmpty(draft)) &&
      !between &&
      !heads &&
      !(hasLoad(line) && line.alt)
    )
      return addNote(day, statement);
  }
  if (isBare(line) && line.movement !== REST && !day.turn && !line.sameBar) {
    const announces =
      isSetRow(next) || (next?.type === 'clock' && opensBlock(next.clock) && next.row !== statement.row);
    const inList =
      (takesBareLines(draft) && !hasOnlySubject(draft) && !draft.restAfter && (follows || draft.lines.length === 0)) ||
      (follows && draft.lines.length > 0 && draft.lines.every(isBare) && !hasOnlySubject(draft));
    if (announces && !inList && draft.lines.length > 0) open(day);
    if (day.draft.lines.length === 0 && !inList && (isEmpty(day.draft) || isSetRow(next) || day.draft.clock.building))
      line = { ...line, subject: true };
    else if (!inList && !hasLoad(line) && (!follows || isStrengthWork(draft)) && draft.lines.length > 0)
      return addNote(day, statement);
  }
  const lift = day.draft.lines.findLast((other) => !other.subject);
  const ownBlock =
    (line.sets != null || line.building || (line.scheme && isLift(line))) &&
    !line.sameBar &&
    !day.draft.superset &&
    !day.turn;
  const prescribed = lift
    ? lift.sets != null || lift.scheme != null || lift.ofSubject || lift.building
    : hasOnlySubject(day.draft) && (draft.clock.building || draft.clock.repScheme);
  if (
    ownBlock &&
    prescribed &&
    (lift ?? draft.lines[0]).movement !== line.movement &&
    !day.draft.clock.format?.match(/fortime|amrap/)
  )
    open(day);
  else if (ownBlock && draft.section === 'untimed' && hasLoad(line)) openSection(day, 'strength');
  addLine(day, line);
  if (day.waiting) {
    const { cap, ...clock } = day.waiting;
    day.waiting = null;
    open(day, { linked: true, clock });
  }
}

/** The next statement that is more than a remark. */
function nextAfter(statements, index) {
  const telling = ({ type, line, kind }) =>
    !['note', 'score', 'loads'].includes(type) &&
    !(type === 'label' && kind !== 'part' && kind !== 'end') &&
    !(line && (line.doubtful || (line.movement == null && !hasAmount(line))));
  return statements.slice(index + 1, index + LOOKAHEAD).find(telling);
}

export function gatherDrafts(statements) {
  const draft = newDraft('workout');
  const day = { drafts: [draft], draft };
  statements.forEach((statement, index) => {
    const aside =
      day.draft.section === 'aside' && !['heading', 'name'].includes(statement.type) && statement.kind !== 'part';
    const next = statement.type === 'label' ? statements[index + 1] : nextAfter(statements, index);
    if (!aside) STEPS[statement.type](day, statement, next, statements[index - 1]);
    day.draft.rows.add(statement.row);
  });
  return day.drafts;
}
