// Drafts into block records.
import { LIMITS } from '../../limits.js';
import { timeProblem } from '../../records/blockProblems.js';
import { REST } from '../../records/formats.js';
import { isBare, isClocked, opensBlock } from './draft.js';
import { settleClock } from './settleClock.js';
import { settleLines } from './settleLines.js';

const LINE_FIELDS = [
  'movement',
  'reps',
  'repsHigh',
  'calories',
  'distanceM',
  'max',
  'perSide',
  'loadKg',
  'loadUnit',
  'implements',
  'pctLow',
  'pctHigh',
  'pctOf',
  'heightCm',
  'alt',
  'note',
];

const isSet = (value) => value != null && value !== false && value !== '';
const withoutBlanks = (record) => Object.fromEntries(Object.entries(record).filter(([, value]) => isSet(value)));

/** A time's seconds. An impossible one leaves its field empty, and goes to `flags` as it was written. */
function checked(field, time, flags, prefix = '') {
  if (time == null || typeof time === 'number') return time;
  const reason = time.reason ?? timeProblem(field, time.sec);
  if (reason) flags.push({ field: prefix + field, raw: time.raw, reason });
  return reason ? null : time.sec;
}

function finishLine(line, index, { flags, rotate }) {
  const fields = Object.fromEntries(LINE_FIELDS.map((field) => [field, line[field]]));
  const note = [!rotate && line.turn, line.note].filter(Boolean).join(', ');
  const durationSec = checked('durationSec', line.duration, flags, `lines.${index}.`);
  return withoutBlanks({ ...fields, movement: line.movement.slice(0, LIMITS.titleChars), durationSec, note });
}

export function noteBlock(title, written) {
  const rows = [...new Set(written)].map(({ raw }) => raw.replace(/^note: /i, ''));
  const fits = title != null && title.length <= LIMITS.titleChars;
  const note = rows
    .filter((row, index) => !(fits && index === 0 && row.replace(/^"|["\s:!.-]+$/g, '') === title))
    .join('\n');
  return withoutBlanks({
    format: 'note',
    title: fits ? title : null,
    note: note.slice(0, LIMITS.pastedTextChars),
    lines: [],
  });
}

function isUntimed(draft, lines) {
  const { clock, section } = draft;
  if (section === 'aside') return true;
  if (section === 'untimed') return !(isClocked(draft) || clock.format === 'fortime') || lines.length === 0;
  const working = lines.filter((line) => line.movement !== REST);
  if (working.length === 0) return !isClocked(draft) && !(clock.format === 'fortime' && clock.cap);
  return (
    !opensBlock(clock) &&
    !clock.cap &&
    working.every((line) => isBare(line) && line.loadKg == null && line.pctLow == null)
  );
}

/** A draft's block, without `id` and `order`. What is no timed work becomes a note that holds its rows. */
export function finishDraft(draft) {
  const settled = settleLines(draft);
  draft.tooManyLines = settled.lines.length > LIMITS.linesPerBlock;
  if (isUntimed(draft, settled.lines) || draft.tooManyLines) return noteBlock(draft.title, draft.rows);

  const { format, rotate, scoreType, unused, ...times } = settleClock(draft, settled);
  const flags = [];
  const clock = Object.entries({ ...times, restAfterSec: draft.restAfter }).map(([field, time]) => [
    field,
    checked(field, time, flags),
  ]);
  const lines = settled.lines.map((line, index) => finishLine(line, index, { flags, rotate }));
  const subject = draft.lines[0]?.subject && !settled.lines.some((line) => line.subject) ? draft.lines[0] : null;
  const notes = [subject?.note, ...draft.notes, unused && `Rest ${unused.raw}`].filter(Boolean);
  return withoutBlanks({
    format,
    title: (draft.title ?? subject?.text)?.slice(0, LIMITS.titleChars),
    ...Object.fromEntries(clock),
    repScheme: settled.repScheme,
    ladder: draft.clock.ladder,
    rotate,
    linked: draft.linked,
    teamSize: draft.clock.teamSize,
    scoreType: draft.clock.scoreType ?? scoreType,
    note: [...new Set(notes)].join('\n').slice(0, LIMITS.pastedTextChars),
    flags: flags.length > 0 ? flags : null,
    lines,
  });
}
