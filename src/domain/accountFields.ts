import { z } from 'zod';

import { LIMITS } from './limits';
import { countCodePoints } from './text';

// The server validates addresses fully; this pattern catches typos and admits any script.
export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail.')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'That doesn’t look like an e-mail address.');

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

function countPasswordCharacters(password: string): number {
  return countCodePoints(password.normalize('NFKC'));
}

export const newPasswordSchema = z
  .string()
  .refine(
    password => countPasswordCharacters(password) >= LIMITS.passwordMinLength,
    `Use at least ${LIMITS.passwordMinLength} characters.`,
  )
  .refine(
    password => countPasswordCharacters(password) <= LIMITS.passwordMaxLength,
    `Use at most ${LIMITS.passwordMaxLength} characters.`,
  );

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name or nickname.')
  .refine(
    name => countCodePoints(name) <= LIMITS.displayNameLength,
    `Use at most ${LIMITS.displayNameLength} characters.`,
  );
