import { z } from 'zod';
import { buildTextSchema } from '../values/fieldSchemas';

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
// bcrypt's input limit.
const MAX_PASSWORD_BYTES = 72;
const MIN_HANDLE_LENGTH = 3;
const MAX_HANDLE_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const ONE_TIME_CODE_LENGTH = 6;
export const DELETION_KEYWORD = 'DELETE';

export const emailSchema = buildTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an address like you@example.com.');

/** Not trimmed: spaces are part of a password. */
export const passwordSchema = z
  .string()
  .min(1, 'Enter a password.')
  .refine(
    password => Array.from(password).length >= MIN_PASSWORD_LENGTH,
    `Passwords have at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    password => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `Use up to ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`,
  );

/** Accepts the `@` that handles are displayed with. */
export const handleSchema = z
  .string()
  .trim()
  .overwrite(handle => handle.replace(/^@/, ''))
  .regex(/^\w*$/, 'Use only letters from A to Z, digits and underscores.')
  .min(MIN_HANDLE_LENGTH, `Use at least ${MIN_HANDLE_LENGTH} characters.`)
  .max(MAX_HANDLE_LENGTH, `Use up to ${MAX_HANDLE_LENGTH} characters.`);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });

export const oneTimeCodeSchema = z.object({
  code: z.string().length(ONE_TIME_CODE_LENGTH, `Enter all ${ONE_TIME_CODE_LENGTH} digits.`),
});

export const newPasswordSchema = z.object({ newPassword: passwordSchema });

type PasswordChange = Record<'currentPassword' | 'newPassword', string>;

/** An account that was created with a one-time code has no current password to ask for. */
export function buildPasswordChangeSchema(
  hasPassword: boolean,
): z.ZodType<PasswordChange, PasswordChange> {
  return newPasswordSchema.extend({
    currentPassword: hasPassword ? z.string().min(1, 'Enter your current password.') : z.string(),
  });
}

export const profileSchema = z.object({
  displayName: buildTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter a name.'),
  handle: handleSchema,
});

export const profileDraftSchema = z.object({ displayName: z.string(), handle: z.string() });

export type ProfileValues = z.infer<typeof profileSchema>;

export const deletionSchema = z.object({
  confirmation: z
    .string()
    .refine(text => text.trim().toUpperCase() === DELETION_KEYWORD, `Type ${DELETION_KEYWORD}.`),
});

/** Reduces typed or pasted text, such as `123 456`, to the digits of a one-time code. */
export function normalizeOneTimeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
}
