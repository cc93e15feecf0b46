// The sign-in forms and the server check with these same schemas.
import { z } from 'zod';
import { LIMITS } from '../limits.js';

export const PASSWORD_MIN_CHARS = 8;
const PASSWORD_MAX_CHARS = 200;
const EMAIL_MAX_CHARS = 254;

/** Why a value is refused. A schema's message is one of these keys; the app translates it and the API spells it out. */
export const CREDENTIAL_PROBLEMS = {
  emailMissing: 'Enter your email.',
  emailMalformed: 'Enter an email such as name@example.com.',
  passwordMissing: 'Enter your password.',
  passwordTooShort: `Use at least ${PASSWORD_MIN_CHARS} characters.`,
  passwordTooLong: `Use at most ${PASSWORD_MAX_CHARS} characters.`,
  nameMissing: 'Enter your name.',
  nameTooLong: `Use at most ${LIMITS.nameChars} characters.`,
};

const email = z
  .string('emailMissing')
  .trim()
  .toLowerCase()
  .min(1, 'emailMissing')
  .max(EMAIL_MAX_CHARS, 'emailMalformed')
  .regex(/^[^\s@\0]+@[^\s@\0.]+(\.[^\s@\0.]+)+$/, 'emailMalformed');

const typedPassword = z.string('passwordMissing').min(1, 'passwordMissing').max(PASSWORD_MAX_CHARS, 'passwordTooLong');

const newPassword = z
  .string('passwordMissing')
  .min(PASSWORD_MIN_CHARS, 'passwordTooShort')
  .max(PASSWORD_MAX_CHARS, 'passwordTooLong');

const displayName = z.string('nameMissing').trim().min(1, 'nameMissing').max(LIMITS.nameChars, 'nameTooLong');

export const signInSchema = z.object({ email, password: typedPassword });
export const registrationSchema = z.object({ displayName, email, password: newPassword });
export const passwordChangeSchema = z.object({ currentPassword: typedPassword, newPassword });
export const nameChangeSchema = z.object({ displayName });
