import * as z from "zod";

import type { FieldProblem } from "../field-problems";
import { LIMITS } from "../limits";
import { LANGUAGES } from "../product";
import { problem, timeSchema } from "./parts";
import { authorSchema } from "./people";

// Domains of any script, but nothing that could end a mail header or name a second recipient.
const ADDRESS = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+$/u;

/** The longest password with every letter decomposed, which also leaves an address room for stray spaces. */
const LONGEST_TYPED = 4 * LIMITS.passwordMax;

/** Refuses an oversized string before any work on it: `normalize` is quadratic on a run of combining marks. */
function boundedString(tooLong: FieldProblem): z.ZodString {
  return z.string().max(LONGEST_TYPED, problem(tooLong));
}

export function hasUsernameLength(name: string): boolean {
  return name.length >= LIMITS.usernameMin && name.length <= LIMITS.usernameMax;
}

export function hasUsernameCharacters(name: string): boolean {
  return /^[A-Za-z0-9_]+$/.test(name);
}

export const addressSchema = boundedString("address_form")
  .overwrite((typed) => typed.trim().toLowerCase().normalize("NFC"))
  .refine((address) => address.length <= LIMITS.address && ADDRESS.test(address), problem("address_form"));

export const usernameSchema = boundedString("username_length")
  .trim()
  .refine(hasUsernameLength, problem("username_length"))
  .refine(hasUsernameCharacters, problem("username_characters"));

const newPasswordSchema = z
  .string()
  .max(LIMITS.passwordMax, problem("password_length"))
  .min(LIMITS.passwordMin, problem("password_length"));

const languageSchema = z.enum(LANGUAGES);

export const signUpSchema = z.strictObject({
  email: addressSchema,
  password: newPasswordSchema,
  username: usernameSchema,
  language: languageSchema.optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const credentialsSchema = z.strictObject({
  email: addressSchema,
  password: boundedString("password_length").min(1, problem("required")),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const linkRequestSchema = z.strictObject({ email: addressSchema });

export const mailedTokenSchema = z.strictObject({ token: boundedString("not_valid") });

/** `username` is null for a new address. `resetsCredentials` foretells the redemption's `credentialsReset`. */
export const linkPreviewSchema = z.object({
  email: z.string(),
  username: z.string().nullable(),
  resetsCredentials: z.boolean(),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

export const linkRedemptionSchema = mailedTokenSchema.extend({ username: usernameSchema.optional() });
export type LinkRedemption = z.infer<typeof linkRedemptionSchema>;

export const settingsChangeSchema = z.strictObject({
  email: addressSchema.nullable().optional(),
  emailMentions: z.boolean().optional(),
  language: languageSchema.optional(),
});
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

export const passwordChangeSchema = z.strictObject({
  password: newPasswordSchema,
  currentPassword: boundedString("password_length").optional(),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const meSchema = authorSchema.extend({
  role: z.enum(["user", "moderator"]),
  signInEmail: z.string(),
  hasPassword: z.boolean(),
  /** For how long this session may still set a password without the current one. */
  passwordResetSeconds: z.int(),
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  emailMentions: z.boolean(),
  language: languageSchema,
  bannedUntil: timeSchema.nullable(),
  votesLeft: z.int(),
  publishWaitSeconds: z.int(),
  commentWaitSeconds: z.int(),
  createdAt: timeSchema,
});
export type Me = z.infer<typeof meSchema>;

export const accountStatusSchema = z.object({ deleted: z.boolean() });
export type AccountStatus = z.infer<typeof accountStatusSchema>;

export const signedInSchema = z.object({ token: z.string(), user: meSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const redeemedLinkSchema = signedInSchema.extend({ credentialsReset: z.boolean() });
export type RedeemedLink = z.infer<typeof redeemedLinkSchema>;
