// What a row says, as statements: heading, name, label, clock, rest, link, line, loads, score and note.
import { REST } from '../../records/formats.js';
import { CLOCK_PHRASES, HEADER_WORDS } from '../tokens/clockPhrases.js';
import { leftover, READ, scan } from '../tokens/scan.js';
import { readHeading, readLabel } from './headings.js';
import { readLoadRow } from './loadRows.js';
import { hasAmount, readLines } from './readLine.js';
import { PROSE_WORDS } from './vocabulary.js';

const MOST_STRAY_WORDS = 4;
const QUOTED_NAME = /^["']([^"]*[a-z][^"]*)["'][!:]?(?: ?[-:]? |$)/i;
const ADVICE =
  /^\(?(?:post|compare|record|if|goal|aim|sub|scale|choose|spend|practice|try|focus|keep|you (?!have)|this|the|there|note|target|meta)\b/i;
const SCORE_TYPES = [
  ['rounds', /rounds? ?(and|\+|&)|total rounds/i],
  ['time', /time|slowest|fastest/i],
  ['reps', /rep|cal/i],
  ['load', /load|weight|heav/i],
];
const WRITTEN_SCORE = /^score: (time|rounds and reps|load|total reps)$/i;
const DEATH_BY_SENTENCE = /(\d+|one) ([a-z -]{3,40}?) (?:in |on )?the (?:first|1st) minute,? (?:and )?(\d+|two)\b/i;

const note = (text) => ({ type: 'note', text });
const asLines = (lines) => lines.map((line) => ({ type: 'line', line }));
const isMovement = (lines) => lines.some((line) => line.movement != null && !line.doubtful);

function clockStatements(tokens, { title, lines = [], remark }) {
  const { rest, linked, keepText, weak, from, to, ...clock } = Object.assign(
    {},
    ...tokens.filter(({ weak }) => weak),
    ...tokens.filter(({ weak }) => !weak),
  );
  const setsClock = Object.keys(clock).length > 0;
  const restLeads = rest && !rest.scope && (!setsClock || tokens[0].rest != null);
  const resting = rest && { type: 'rest', ...rest };
  const restTrails = rest &&
    !restLeads && { ...resting, scope: rest.scope ?? (clock.rounds || clock.count ? 'rounds' : null) };
  return [
    restLeads && resting,
    linked && { type: 'link' },
    setsClock && { type: 'clock', clock, title },
    ...asLines(lines),
    restTrails,
    remark && note(remark),
  ].filter(Boolean);
}

function readClockRow(text, unit) {
  const { tokens, left } = scan(text, CLOCK_PHRASES);
  if (tokens.length === 0) return null;
  const kept = tokens.some(({ keepText }) => keepText) ? text : null;
  const words = left.toLowerCase().match(/[a-zà-ÿ]+|\d+/g) ?? [];
  const stray = words.filter((word) => !HEADER_WORDS.has(word));
  if (stray.length === 0)
    return clockStatements(tokens, { remark: kept ?? (/alternat|quality|each/i.test(left) ? text : null) });

  const opensLink = tokens[0].linked && tokens[0].from === 0;
  if (tokens.every(({ weak }) => weak))
    return opensLink ? [{ type: 'link' }, ...readText(text.slice(tokens[0].to).replace(/^\W+/, ''), unit)] : null;

  const body = left
    .replace(new RegExp(`\\([${READ} ,]*\\)`, 'g'), ' ')
    .replace(new RegExp(`${READ}+`, 'g'), ' ')
    .replace(/ +/g, ' ')
    .replace(
      /^(?:[\s:,./()-]|(?:of|complete|perform|do|each|the following|alternating between|reps|with|for)\b)+(?<!\()|[\s:,/-]+$/gi,
      '',
    );
  const lines = readLines(body, unit);
  if (isMovement(lines) || lines.some((line) => line.reps != null || line.pctLow != null))
    return clockStatements(tokens, { lines, remark: kept });

  const before = leftover(left.slice(0, tokens[0].from));
  const sentence =
    before
      .toLowerCase()
      .split(' ')
      .filter((word) => PROSE_WORDS.has(word) && !HEADER_WORDS.has(word)).length > 0;
  if (before && (sentence || stray.length > MOST_STRAY_WORDS) && !tokens.some(({ building }) => building))
    return [note(text)];
  if (tokens.some(({ format }) => format === 'deathby' || format === 'tabata') && lines.length > 0)
    return clockStatements(tokens, { lines });
  const titled = before && before === leftover(left) && !kept;
  return clockStatements(tokens, titled ? { title: before } : { remark: kept ?? leftover(left) });
}

function readDeathBy(text, unit) {
  const [, first, name, second] = DEATH_BY_SENTENCE.exec(text) ?? [];
  if (!first) return null;
  const [start, next] = [Number(first) || 1, Number(second) || 2];
  return [
    {
      type: 'explanation',
      clock: { format: 'deathby', ladder: { start, step: next - start } },
      lines: readLines(name, unit),
    },
    note(text),
  ];
}

function readScore(text) {
  if (!/^\(?scor(e|ing)\b/i.test(text)) return null;
  const scoreType = SCORE_TYPES.find(([, words]) => words.test(text))?.[0];
  return [{ type: 'score', scoreType }, ...(WRITTEN_SCORE.test(text) ? [] : [note(text)])];
}

function readName(text, unit) {
  const match = QUOTED_NAME.exec(text);
  if (!match) return null;
  const rest = text.slice(match[0].length);
  if (/^(death by|tabata [a-z]+s$)/i.test(match[1])) return readText(`${match[1]} ${rest}`.trim(), unit);
  return [{ type: 'name', title: match[1].trim() }, ...readText(rest, unit)];
}

function readHeadingRow(text, unit) {
  const heading = readHeading(text);
  if (!heading) return null;
  const { section, title, rest } = heading;
  if (section === 'aside' && rest) return [note(text)];
  const team = /partner|team/i.test(title) ? [{ type: 'clock', clock: { teamSize: 2 } }] : [];
  return [{ type: 'heading', section, title }, ...team, ...readText(rest, unit)];
}

function readLabelled(text, unit) {
  const label = readLabel(text);
  return label && [{ type: 'label', kind: label.kind, label: label.label }, ...readText(label.rest, unit)];
}

function readLoads(text, unit) {
  const loads = readLoadRow(text, unit);
  return loads && [{ type: 'loads', loads }, note(text)];
}

function readMovements(text, unit) {
  const lines = readLines(text.replace(/^\((.*)\)$/, '@ $1'), unit);
  if (lines.length === 0 || (lines[0].movement == null && text.startsWith('(') && hasAmount(lines[0]))) return null;
  return asLines(lines).map((statement) => ({ ...statement, text }));
}

/** The first reader that makes something of a text decides what it is. */
const READERS = [
  (text) => (/^note: /i.test(text) ? [{ ...note(text.slice('note: '.length)), marked: true }] : null),
  (text) => (/^(rest|off|recover|recovery)\W*$/i.test(text) ? asLines([{ movement: REST }]) : null),
  (text) => (text === '+' ? [{ type: 'link' }] : null),
  readName,
  readHeadingRow,
  readLabelled,
  readScore,
  readDeathBy,
  (text) => (ADVICE.test(text) ? [note(text)] : null),
  readClockRow,
  readLoads,
  readMovements,
];

function readText(text, unit) {
  if (text === '') return [];
  for (const reader of READERS) {
    const statements = reader(text, unit);
    if (statements) return statements;
  }
  return [note(text)];
}

/** Gym software writes "Back squat | 5x5 | keep your chest up", where the first cell is a heading. */
function readCells(cells, unit) {
  const [first, ...others] = cells.map((cell) => readText(cell.replace(/^[*\s]+/, ''), unit));
  const [opening] = first;
  if (opening?.type === 'line' && !opening.line.doubtful && !hasAmount(opening.line))
    return [{ type: 'heading', section: 'workout' }, ...first, ...others.flat()];
  const titles =
    opening?.line?.doubtful ||
    (opening?.type === 'note' &&
      cells[0].split(' ').length < 8 &&
      others[0]?.[0]?.type === 'clock' &&
      others[0][0].clock.format === 'fortime');
  const section = /warm/i.test(cells[0]) ? 'untimed' : 'workout';
  const team = opening?.clock?.teamSize ? [{ type: 'heading', section }] : [];
  return [...team, ...(titles ? [{ type: 'heading', section, title: cells[0] }] : first), ...others.flat()];
}

/** A row's statements, each with the `row` that it came from. */
export function statementsOf(row, unit) {
  const cells = row.text.split(/ ?\| ?/).filter(Boolean);
  const readable = cells.length > 1 && !/^note: /i.test(row.text);
  const statements = readable ? readCells(cells, unit) : readText(row.text, unit);
  const whole = statements.length === 0 ? [note(row.raw)] : statements;
  const written = (statement) =>
    statement.marked ? row.raw.slice('note: '.length) : statement.text === row.text ? row.raw : statement.text;
  return whole.map((statement) => ({ ...statement, text: written(statement), row }));
}
