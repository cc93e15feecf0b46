// Each preference syncs as a record of its own, {id, value}, so two devices that change different ones keep both.
import { z } from 'zod';
import { ACCOUNT_FIELDS, preferencesSchema, profileSchema } from '../records/profile.js';

// These fields hold several choices, and each choice is a record: "cues/voice", "movementMap/hspu".
const GROUPS = ['cues', 'movementMap'];
const DEFAULTS = profileSchema.parse({});

function pathOf(id) {
  const cut = id.indexOf('/');
  return cut < 0 ? [id] : [id.slice(0, cut), id.slice(cut + 1)];
}

function isValid({ id, value }) {
  const [field, key] = pathOf(id);
  if (ACCOUNT_FIELDS.includes(field) || GROUPS.includes(field) !== (key !== undefined)) return false;
  const whole = key === undefined ? value : { ...DEFAULTS[field], [key]: value };
  return value !== undefined && preferencesSchema.safeParse({ [field]: whole }).success;
}

export const preferenceSchema = z
  .object({ id: z.string().min(1).max(256), value: z.unknown() })
  .refine(isValid, 'Not a preference that the athlete can set');

/** The preference records that a Profile, or a part of one, holds. */
export const preferencesIn = (profile) =>
  Object.entries(profile)
    .filter(([field, value]) => value !== undefined && !ACCOUNT_FIELDS.includes(field))
    .flatMap(([field, value]) =>
      GROUPS.includes(field)
        ? Object.entries(value ?? {}).map(([key, choice]) => ({ id: `${field}/${key}`, value: choice }))
        : [{ id: field, value }],
    );

/** The Profile that the server's account fields and the athlete's preference records make together. */
export function profileFrom(account, preferences) {
  const inGroup = (group) =>
    preferences.flatMap(({ id, value }) => (pathOf(id)[0] === group ? [[pathOf(id)[1], value]] : []));
  return {
    ...DEFAULTS,
    ...account,
    ...Object.fromEntries(preferences.filter(({ id }) => !id.includes('/')).map(({ id, value }) => [id, value])),
    ...Object.fromEntries(
      GROUPS.map((group) => [group, { ...DEFAULTS[group], ...Object.fromEntries(inGroup(group)) }]),
    ),
  };
}

/** The edits, {id, record}, that apply a patch. What already has its value is left alone. */
export function preferenceEdits(preferences, patch) {
  const stored = new Map(preferences.map(({ id, value }) => [id, value]));
  const defaultCues = new Map(preferencesIn({ cues: DEFAULTS.cues }).map(({ id, value }) => [id, value]));
  const wanted = preferencesIn(patch);
  const changed = wanted.filter(({ id, value }) => (stored.has(id) ? stored : defaultCues).get(id) !== value);
  const dropped = preferences.filter(
    ({ id }) => patch.movementMap && pathOf(id)[0] === 'movementMap' && !wanted.some((other) => other.id === id),
  );
  return [...changed.map((record) => ({ id: record.id, record })), ...dropped.map(({ id }) => ({ id, record: null }))];
}
