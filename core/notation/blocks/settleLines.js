// A draft's lines as a block holds them: sets and rep schemes move to the block, or are written out line by line.
import { LIMITS } from '../../limits.js';
import { findMovement, liftOf, movementKey } from '../../movements/index.js';
import { PCT_OF_TOP_SET, REST } from '../../records/formats.js';
import { hasAmount, hasLoad } from '../lines/readLine.js';
import { isBare, isLift, isPaced } from './draft.js';

const LOAD_FIELDS = ['loadKg', 'loadUnit', 'implements', 'pctLow', 'pctHigh', 'pctOf', 'percents'];
/** Where a complex doesn't say, its percentage is of the lift that limits it. */
const LIMITING_LIFTS = ['snatch', 'power snatch', 'clean and jerk', 'clean', 'power clean'];

function withLoadOf(line, other) {
  const load = Object.fromEntries(
    LOAD_FIELDS.filter((field) => other[field] != null).map((field) => [field, other[field]]),
  );
  return { ...line, ...load, ...(other.alt?.loadKg != null && { alt: { ...line.alt, loadKg: other.alt.loadKg } }) };
}

const SCHEME_UNITS = [
  ['calories', /^cal(orie)?s?\b[, ]*/i],
  ['distanceM', /^(m|met(er|re)s?)\b[, ]*/i],
];

const times = (count, make) =>
  Array.from({ length: Math.min(count, LIMITS.linesPerBlock + 1) }, (_, index) => make(index));

/** A movement's name above its sets is their title, and its load is theirs. */
function withoutSubject({ lines, subject, clock }) {
  if (lines.length === 0) return subject ? [subject] : [];
  const [first, ...others] = lines;
  const backsOff = clock.topReps != null && others.some((line) => line.pctOf === PCT_OF_TOP_SET);
  if (!first.subject || backsOff || others.length === 0 || others.every(isBare)) return lines;
  const sets = others.filter((line) => line.ofSubject);
  // "4 × 3" above a list of every set only sums it up.
  const listed = sets.filter((line) => line.sets == null && hasLoad(line)).length > 1;
  const kept = others.filter((line) => !(listed && line.ofSubject && line.sets != null && !hasLoad(line)));
  return kept.map((line) =>
    hasLoad(first) && !hasLoad(line) && line.movement === first.movement ? withLoadOf(line, first) : line,
  );
}

/** A bare "squat" is an air squat, but nobody builds to a heavy air squat. */
function withLiftName(line, { clock }) {
  const lifted = line.pctLow != null || line.building || clock.building || (line.loadKg != null && line.sets != null);
  return line.movement === 'squat' && lifted ? { ...line, movement: 'back squat' } : line;
}

/** The lines of a complex share one bar. */
function withOneBar(lines) {
  const complexes = [];
  for (const line of lines) {
    if (line.sameBar && complexes.length > 0) complexes.at(-1).push(line);
    else complexes.push([line]);
  }
  return complexes.flatMap((complex) => {
    const loaded = complex.findLast(hasLoad);
    if (complex.length === 1 || !complex.every((line) => findMovement(line.movement)?.barbell)) return complex;
    const counted = complex.map((line) => (hasAmount(line) ? line : { ...line, reps: 1 }));
    if (!loaded) return counted;
    const lifts = complex.map((line) => liftOf(line.movement));
    const base = loaded.pctOf ?? LIMITING_LIFTS.find((lift) => lifts.includes(lift)) ?? lifts[0];
    return counted
      .map((line) => (hasLoad(line) ? line : withLoadOf(line, loaded)))
      .map((line) => (line.loadKg == null && movementKey(line.movement) !== base ? { ...line, pctOf: base } : line));
  });
}

/** A coach writes a movement's load once: "21 thrusters (95/65) … 15 thrusters". */
function withRepeatedLoads(lines) {
  const loaded = new Map();
  return lines.map((line) => {
    if (line.loadKg != null) loaded.set(line.movement, line);
    return !hasLoad(line) && loaded.has(line.movement) ? withLoadOf(line, loaded.get(line.movement)) : line;
  });
}

function withAmount(line, amount) {
  const [field, word] = SCHEME_UNITS.find(([, written]) => written.test(line.note ?? '')) ?? ['reps'];
  return { ...line, [field]: amount, ...(word && { note: line.note.replace(word, '') }) };
}

/** One scheme belongs to the block. Several are written out, round by round. */
function settleSchemes(lines, clock) {
  const schemes = [clock.repScheme, ...lines.map((line) => line.scheme)].filter(Boolean);
  if (schemes.length === 0) return { lines };
  if (
    new Set(schemes.map(String)).size === 1 &&
    !lines.some((line) => line.percents || (line.scheme && SCHEME_UNITS[1][1].test(line.note ?? '')))
  )
    return { lines, repScheme: schemes[0] };
  const written = times(Math.max(...schemes.map((scheme) => scheme.length)), (round) =>
    lines
      .filter((line) => !line.once)
      .flatMap(({ scheme, percents, ...line }) => {
        const amounts = scheme ?? (hasAmount(line) ? null : clock.repScheme);
        const set = percents ? { ...line, pctLow: percents[round] ?? percents.at(-1) } : line;
        return !amounts ? [set] : round < amounts.length ? [withAmount(set, amounts[round])] : [];
      }),
  );
  const [buyIn, cashOut] = [lines.slice(0, 1), lines.slice(1)].map((part) => part.filter((line) => line.once));
  return { lines: [...buyIn, ...written.flat(), ...cashOut], writtenOut: true };
}

/** Equal set counts are the block's rounds. Unequal ones are written out, set by set. */
function settleSets(lines, draft) {
  if (lines.some((line) => line.percents)) {
    const count = Math.max(...lines.map((line) => line.percents?.length ?? 0));
    const set = (index) => lines.map((line) => (line.percents ? { ...line, pctLow: line.percents[index] } : line));
    return { lines: times(count, set).flat(), writtenOut: true };
  }
  const working = lines.filter((line) => line.movement !== REST);
  const counts = working.map((line) => line.sets).filter((sets) => sets != null);
  const oneMovement = new Set(working.map((line) => line.movement)).size === 1;
  if (counts.length === 0)
    return { lines, writtenOut: oneMovement && working.length > 1 && working.every((line) => line.ofSubject) };
  const shared =
    working.length === 1 ||
    (!oneMovement && new Set(counts).size === 1 && working.every((line) => line.sets != null || line.sameBar));
  if (shared && (isLift(working[0]) || !isPaced(draft) || working.length === 1)) return { lines, sets: counts[0] };
  return { lines: lines.flatMap((line) => times(line.sets ?? 1, () => line)), writtenOut: oneMovement };
}

/** `{ lines, sets, repScheme, writtenOut }`, where `writtenOut` says that the lines already list every round. */
export function settleLines(draft) {
  const { topReps, repScheme } = draft.clock;
  const named = withoutSubject(draft)
    .map((line) => (topReps != null && !repScheme && isBare(line) ? { ...line, reps: topReps } : line))
    .map((line) => withLiftName(line, draft));
  // Where every set is listed, a scheme above them only sums them up.
  const listed = named.length > 1 && named.every((line) => line.ofSubject && line.reps != null);
  const bySchemes = settleSchemes(withRepeatedLoads(withOneBar(named)), listed ? {} : draft.clock);
  return bySchemes.repScheme || bySchemes.writtenOut ? bySchemes : settleSets(bySchemes.lines, draft);
}
