import { z } from 'zod';

const MAX_NAME_LENGTH = 120;
const MAX_NOTES_LENGTH = 5000;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`);

export const notesSchema = z
  .string()
  .trim()
  .max(MAX_NOTES_LENGTH, `Use up to ${MAX_NOTES_LENGTH} characters.`);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/, 'Enter a complete e-mail address.');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'This password is too long. Choose a shorter one.',
  );
