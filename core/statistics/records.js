// Turns the ledger's pages into PRs and lift histories. The maxes on file come in only here, so changing one is cheap.
import { maxesOnFile } from '../maxes.js';
import { roundTo } from '../numbers.js';
import { scoreValue } from '../scores/index.js';
import { createLedger } from './ledger.js';
import { namerFor } from './naming.js';
import { asResult } from './summary.js';

/** `(effort, source?) => kg`: the lift's max when the effort's session began, or 0. */
function maxLookup({ maxes = [], movementMap }) {
  const nameOf = namerFor(movementMap);
  return ({ movement, summary }, source) => {
    const own = maxes.filter((max) => nameOf(max.movement).key === movement && (!source || max.source === source));
    const [onFile] = maxesOnFile(own, { movementMap, at: Date.parse(summary.startedAt) }).values();
    return roundTo(onFile?.oneRmKg ?? 0, 6);
  };
}

const recordOf = (summary, kind, name, fields) => ({
  id: `${summary.id}:${kind}:${name}`,
  kind,
  sessionId: summary.id,
  date: summary.day,
  ...fields,
});

function liftRecords(effort, maxOf) {
  const { summary, movement, estimateKg, set, forLoad, single, heaviestKg, before } = effort;
  const records = [];
  const add = (kind, value, previous, from) =>
    records.push(recordOf(summary, kind, movement, { movement, value, previous: previous || null, set: from }));

  const estimateToBeat = Math.max(before.estimateKg, maxOf(effort));
  // With nothing to measure it against, a set in a metcon may well be light: it is a baseline.
  if (estimateKg > estimateToBeat && (forLoad || estimateToBeat > 0)) add('e1rm', estimateKg, estimateToBeat, set);

  // Nobody has lifted an estimated max, so a single need only beat an entered one.
  if (single?.kg === heaviestKg && heaviestKg > before.heaviestKg) {
    const enteredKg = maxOf(effort, 'entered');
    const measured = forLoad || before.heaviestKg > 0 || enteredKg > 0;
    if (measured && roundTo(single.kg, 6) > enteredKg)
      add('1rm', single.kg, Math.max(before.singleKg, enteredKg), single);
  }
  return records;
}

function scoreRecord({ summary, result, index, before }) {
  return recordOf(summary, result.scoreType, index, {
    movement: result.title ?? summary.title ?? '',
    value: scoreValue(asResult(result)),
    previous: before.capped ? null : scoreValue(asResult(before)),
    key: result.key,
    resultIndex: index,
    result: asResult(result),
    previousResult: asResult(before),
  });
}

/** Every PR, oldest first. `previous` is the value that it beat, if there was one. */
export function recordsOn(pages, athlete) {
  const maxOf = maxLookup(athlete);
  return pages
    .flatMap((page) => page.advances)
    .flatMap((advance) => (advance.result ? [scoreRecord(advance)] : liftRecords(advance, maxOf)));
}

/** Each lift's best e1RM of every session, oldest first. A set in a metcon shows only where it was the best yet. */
export function liftHistoryOn(pages, athlete) {
  const maxOf = maxLookup(athlete);
  const lifts = new Map();
  for (const effort of pages.flatMap((page) => page.efforts)) {
    const { summary, movement, estimateKg, set, forLoad, before } = effort;
    if (!forLoad && estimateKg <= Math.max(before.estimateKg, maxOf(effort))) continue;
    if (!lifts.has(movement)) lifts.set(movement, []);
    lifts.get(movement).push({ day: summary.day, sessionId: summary.id, estimateKg, set });
  }
  return lifts;
}

/** Every PR in some summaries, worked out afresh. */
export const personalRecords = (summaries, athlete = {}) =>
  recordsOn(createLedger()([summaries], athlete.movementMap), athlete);

/** The PRs that were set in some work, which a filter may have narrowed. */
export function recordsIn(work, records) {
  const bySession = new Map(work.map((each) => [each.session.id, each]));
  return records.filter(({ sessionId, movement, resultIndex }) => {
    const { session, rows = [] } = bySession.get(sessionId) ?? {};
    return rows.some((row) =>
      resultIndex == null ? row.movement === movement : row.result === session.blockResults[resultIndex],
    );
  });
}

/** Every attempt at one prescription, newest first. */
export function attemptsAt(key, summaries) {
  const attempts = [];
  for (const { id, day, startedAt, results } of summaries)
    for (const result of results)
      if (result.key === key) attempts.push({ sessionId: id, day, startedAt, result: asResult(result) });
  return attempts.reverse();
}
