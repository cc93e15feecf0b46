import { monthOf } from '@core/days';
import { summarizeSession, SUMMARY_VERSION } from '@core/statistics/summary';
import { dayOfChange } from '@core/sync/changes';

const WORKOUT_SUMMARY_VERSION = 1;

/** An index written under another stamp is rebuilt from its records. */
export const INDEX_STAMP = `${SUMMARY_VERSION}.${WORKOUT_SUMMARY_VERSION}`;

/** The "months" of records that have no day, and of deletions. */
export const UNDATED = 'undated';
export const DELETED = 'deleted';

export function monthOfChange(change) {
  if (change.record === null) return DELETED;
  const day = dayOfChange(change);
  return day ? monthOf(day) : UNDATED;
}

const unique = (values) => [...new Set(values)];

const summarizeWorkout = ({ id, date, title, blocks, shareId, createdAt }) => ({
  id,
  date,
  title,
  formats: unique(blocks.map((block) => block.format)),
  movements: unique(blocks.flatMap((block) => block.lines.map((line) => line.movement))),
  shareId: shareId ?? null,
  createdAt,
});

const SUMMARIZERS = { workout: summarizeWorkout, session: summarizeSession };
const MOMENT_FIELDS = { workout: 'createdAt', session: 'startedAt', max: 'updatedAt' };

/** Sorts as text, oldest first. */
export function orderOf(change) {
  const moment = Date.parse(change.record?.[MOMENT_FIELDS[change.kind]]) || 0;
  return `${dayOfChange(change) ?? ''}${String(moment).padStart(14, '0')}`;
}

/** What the index keeps of a change. */
export const indexRow = (change) => ({
  id: change.id,
  version: change.version,
  order: orderOf(change),
  summary: (change.record && SUMMARIZERS[change.kind]?.(change.record)) ?? null,
});
