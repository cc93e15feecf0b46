// A row as movement lines. Beside a record's fields, a line carries what only its block can settle:
// `sets`, `scheme`, `percents`, `duration` (a time as read), `building`, and `sure` (it can be nothing but a movement).
import { findMovement, movementKey } from '../../movements/index.js';
import { QUANTITIES } from '../tokens/quantities.js';
import { blank, leftover, READ, scan } from '../tokens/scan.js';
import { FIELDS_OF } from './fields.js';
import { findName } from './names.js';

const AMOUNT_FIELDS = ['reps', 'calories', 'distanceM', 'duration', 'scheme', 'max'];
const AMOUNT_KINDS = new Set(['calories', 'distance', 'duration', 'scheme', 'max']);
const SOMETIMES_LOADED = /lunge|step|squat|pistol|carry|sit-up|extension|twist|bridge|raise|pull-up|dip/;
const MOST_REMARK_WORDS = { counted: 14, bare: 4 };
/** Between two movements on a row. */
const JOINT =
  /(?<!\bc) ?\+ ?(?![^(]*\))|(?:,? (?:and|&|then) |, ?(?:then )?| [/-] )(?=\d|max\b|:\d)(?![^(]*\))|, (?![^(]*\))|(?<=[a-z)]) (?=\d+(?:\/\d+)? ?[a-z]{2})(?![^(]*\))/gi;

export const hasAmount = (line) => AMOUNT_FIELDS.some((field) => line[field] != null);
export const hasLoad = (line) => line.loadKg != null || line.pctLow != null || line.percents != null;
export const mayBeLoaded = (name) => findMovement(name)?.loadable !== false || SOMETIMES_LOADED.test(name);

/** Says where each token stands: before the name, in brackets, after "@" or after "or". */
function placed(tokens, text, name) {
  return tokens.map((token) => {
    const [before, after] = [text.slice(0, token.from), text.slice(token.to)];
    const bracketed = before.lastIndexOf('(') > before.lastIndexOf(')');
    const afterAt = /(@|\bat|\bwith|w\/) ?$/i.test(before);
    return {
      ...token,
      bracketed,
      leads: !bracketed && !afterAt && token.from < (name?.from ?? Infinity),
      aside: bracketed || afterAt,
      alone: (afterAt || /\( ?$/.test(before)) && /^ ?($|[),])/.test(after),
      alternative: name != null && /\bor\b|\/ ?\d+ [a-z]/i.test(text.slice(name.to, token.to + 2)),
    };
  });
}

function mayTake(line, fields, token) {
  if (Object.keys(fields).some((field) => field !== 'alt' && line[field] != null)) return false;
  if (hasLoad(fields)) return !hasLoad(line);
  if (!hasAmount(fields) || !hasAmount(line)) return true;
  // A second amount is a remark, except in "30 s max burpees" and "max 10 m shuttles".
  return (
    !token.aside && !token.alternative && (fields.max ? line.duration != null : line.max && fields.duration != null)
  );
}

/** "70% of back squat": the lift after a percentage is what it is of. */
function percentBase(left, token, line) {
  const after = left.slice(token.to).split(/[(),]/)[0];
  const lift = line.pctOf == null && findName(after);
  if (!lift?.known || lift.strangers > 0 || !findMovement(lift.name).loadable) return left;
  if (line.movement == null || movementKey(lift.name) !== movementKey(line.movement)) line.pctOf = lift.name;
  return blank(left, token.to, token.to + lift.to);
}

function fill(text, tokens, name, unit) {
  const line = { movement: name?.name ?? null };
  let left = name?.left ?? tokens.reduce((rest, { from, to }) => blank(rest, from, to), text);
  const context = {
    unit,
    name: name?.name ?? '',
    movement: name && findMovement(name.name),
    mayBeLoaded: !name || mayBeLoaded(name.name),
    inCalories: tokens.some(({ kind }) => kind === 'inCalories'),
  };
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    const inSets = previous?.kind === 'sets' && previous.to === token.from;
    const measured = tokens.some(
      (other) => other !== token && AMOUNT_KINDS.has(other.kind) && !other.aside && other.from < token.from,
    );
    const standing = inSets ? { ...token, aside: false } : token;
    const fields = FIELDS_OF[token.kind](standing, line, {
      ...context,
      inSets,
      hasAmount: hasAmount(line) || measured,
    });
    const taken = fields && mayTake(line, fields, standing);
    if (taken) Object.assign(line, fields, fields.alt && { alt: { ...line.alt, ...fields.alt } });
    if (taken && token.kind === 'percent') left = percentBase(left, token, line);
    const partly = token.range && !['number', 'percent'].includes(token.kind);
    const said =
      token.kind === 'inCalories' ? line.calories != null : taken && !partly && !token.remark && !fields.building;
    if (!said) left = left.slice(0, token.from) + text.slice(token.from, token.to) + left.slice(token.to);
  });
  const note = leftover(
    left.replace(new RegExp(`(?<=^|${READ})\\W*\\b(?:of|x|at|with|for|reps?|and)\\b\\W{0,2}(?=${READ}|$)`, 'gi'), READ),
  );
  return note ? { ...line, note } : line;
}

function isPlausible(line, name, tokens) {
  const remarkWords = (line.note ?? '').split(' ').length;
  const counted = hasAmount(line) || hasLoad(line);
  if (!name) return counted && remarkWords <= MOST_REMARK_WORDS.bare;
  if (name.known) return counted ? remarkWords <= MOST_REMARK_WORDS.counted : name.strangers <= 1;
  // A name with a number after it is as likely an athlete and a score.
  const leads = tokens.some((token) => token.leads) && hasAmount(line);
  return (
    name.name.length > 2 &&
    remarkWords <= MOST_REMARK_WORDS.bare &&
    (leads || line.sets != null || line.pctLow != null || line.scheme != null)
  );
}

/** One movement, or a set with no movement such as "3 @ 80%", or null. */
export function readLine(text, unit) {
  const scanned = scan(text, QUANTITIES);
  const percent = scanned.tokens.find(({ kind }) => kind === 'percent');
  const found = findName(scanned.left);
  const namesBase =
    found &&
    percent?.to <= found.from &&
    (/\bof\b|rm\b/i.test(text.slice(percent.from, found.from)) || /@ ?$/.test(text.slice(0, percent.from)));
  const name = namesBase ? null : found;
  if (
    !found &&
    /[a-z]{3}.* .* .*[a-z]{3}|^[a-z]{3}/i.test(scanned.left.replace(/\(.*/, '')) &&
    !/^(at|with|@)/i.test(text)
  )
    return null;
  const tokens = placed(scanned.tokens, text, name);
  const line = fill(text, tokens, name, unit);
  if (isPlausible(line, name, tokens)) return line;
  return name && name.name.length > 2 && !line.note && !hasAmount(line) ? { ...line, doubtful: true } : null;
}

/** Every movement on a row: "5 pull-ups, 10 push-ups" or the complex "1 clean + 2 jerks". Empty for a sentence. */
export function readLines(text, unit) {
  const joints = [...text.matchAll(JOINT)];
  const pieces = [{ from: 0 }];
  joints.forEach((joint, index) => {
    const from = joint.index + joint[0].length;
    const [before, after] = [text.slice(pieces.at(-1).from, joint.index), text.slice(from, joints[index + 1]?.index)];
    if (/\b(or|of|with|x|to|for|every|after|in|at)$/i.test(before)) return;
    const [previous, next] = [readLine(before, unit), readLine(after, unit)];
    const named = (line) => line?.movement != null && findMovement(line.movement) != null;
    const spaced = joint[0] === ' ';
    const bothSets = previous?.reps != null && hasLoad(previous) && next?.reps != null && hasLoad(next) && !spaced;
    const alike = hasAmount(previous ?? {}) === hasAmount(next ?? {});
    const bothNamed =
      named(previous) &&
      (named(next) || (next?.movement && next.reps != null && !spaced)) &&
      (spaced ? alike && hasAmount(next) : alike || hasAmount(next) || joint[0].includes('+'));
    if (!bothSets && !bothNamed) return;
    pieces.at(-1).to = joint.index;
    pieces.push({ from, complex: joint[0].includes('+') });
  });
  const lines = pieces.map(({ from, to }) => readLine(text.slice(from, to), unit));
  if (lines.includes(null)) return [];
  return lines.map((line, index) => (pieces[index].complex ? { ...line, sameBar: true } : line));
}
