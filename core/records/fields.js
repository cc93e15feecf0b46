import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { UNITS } from '../units.js';

export const id = z.string().min(1).max(128);
export const day = z.iso.date();
export const instant = z.iso.datetime({ offset: true });
export const unit = z.enum(UNITS);
export const count = z.number().int().nonnegative();
export const amount = z.number().nonnegative();
export const title = z.string().max(LIMITS.titleChars);
export const prose = z.string().max(LIMITS.pastedTextChars);
export const displayName = z.string().trim().min(1).max(LIMITS.nameChars);
