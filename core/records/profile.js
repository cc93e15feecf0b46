import { z } from 'zod';
import { displayName, id, instant, title, unit } from './fields.js';

export const TIERS = ['free', 'plus', 'pro'];

/** The part of a Profile that the athlete sets, and that syncs. */
export const preferencesSchema = z.looseObject({
  displayName: displayName.optional(),
  unit: unit.default('kg'),
  bodyWeightKg: z.number().positive().max(500).nullish(),
  weekStart: z.literal([0, 1]).default(1),
  // Which value of a pair such as 43/30 is the athlete's.
  pairSide: z.enum(['first', 'second']).default('first'),
  cues: z
    .object({ voice: z.boolean(), beeps: z.boolean(), flash: z.boolean() })
    .default(() => ({ voice: true, beeps: true, flash: true })),
  // The athlete's own names for movements, in lower case, each mapped to a name in the catalogue.
  movementMap: z.record(title, title).default(() => ({})),
  onboarded: z.boolean().default(false),
});

/** The fields that only the server writes. */
export const ACCOUNT_FIELDS = ['userId', 'email', 'hasPassword', 'tier', 'trialEndsAt', 'tierAfterTrial', 'createdAt'];

export const profileSchema = preferencesSchema.extend({
  userId: id.optional(),
  email: z.string().nullish(),
  tier: z.enum(TIERS).default('free'),
  trialEndsAt: instant.nullish(),
  createdAt: instant.optional(),
});

export const maxSchema = z.looseObject({
  id,
  userId: id.nullish(),
  movement: title.min(1),
  oneRmKg: z.number().positive(),
  unit: unit.nullish(),
  source: z.enum(['entered', 'estimated']),
  updatedAt: instant,
});
