// A change is {kind, id, version, record}, with a null record for a deletion. It is what devices store and exchange.
import { z } from 'zod';
import { maxSchema } from '../records/profile.js';
import { sessionSchema } from '../records/session.js';
import { workoutSchema } from '../records/workout.js';
import { preferenceSchema } from './preferences.js';
import { isDeletion, VERSION_PATTERN } from './versions.js';

export const RECORD_SCHEMAS = {
  preference: preferenceSchema,
  max: maxSchema,
  workout: workoutSchema,
  session: sessionSchema,
};
export const KINDS = Object.keys(RECORD_SCHEMAS);

const OWNER_FIELDS = { max: 'userId', workout: 'ownerId', session: 'userId' };
const DAY_FIELDS = { workout: 'date', session: 'day' };

export const changeSchema = z.object({
  kind: z.enum(KINDS),
  id: z.string().min(1).max(256),
  version: z.string().regex(VERSION_PATTERN),
  record: z.unknown(),
});

/** The calendar day that a change belongs to, or null. */
export const dayOfChange = ({ kind, record }) => (record && DAY_FIELDS[kind] ? record[DAY_FIELDS[kind]] : null);

export const ownedBy = (userId, kind, record) =>
  record && OWNER_FIELDS[kind] ? { ...record, [OWNER_FIELDS[kind]]: userId } : record;

export function describeProblem(error) {
  const [{ path, message }] = error.issues;
  return path.length ? `${path.join('.')}: ${message}` : message;
}

/** Validates a change from a disk or a network: {change}, or {problem}. */
export function readChange(value) {
  const envelope = changeSchema.safeParse(value);
  if (!envelope.success) return { problem: describeProblem(envelope.error) };
  const change = envelope.data;
  if (isDeletion(change.version) !== (change.record === null)) return { problem: 'version: Does not fit the record' };
  if (change.record === null) return { change };

  const record = RECORD_SCHEMAS[change.kind].safeParse(change.record);
  if (!record.success) return { problem: describeProblem(record.error) };
  return record.data.id === change.id ? { change: { ...change, record: record.data } } : { problem: 'id: Differs' };
}
