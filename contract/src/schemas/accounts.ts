import * as z from "zod";

import { LIMITS } from "../limits";
import { LANGUAGES } from "../product";
import { countCodePoints } from "../text";
import { problem, timeSchema } from "./parts";
import { authorSchema } from "./people";

// Domains of any script, but nothing that could end a mail header or name a second recipient.
const ADDRESS = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+$/u;

export function hasUsernameLength(name: string): boolean {
  return name.length >= LIMITS.usernameMin && name.length <= LIMITS.usernameMax;
}

export function hasUsernameCharacters(name: string): boolean {
  return /^[A-Za-z0-9_]+$/.test(name);
}

export const addressSchema = z
  .string()
  .overwrite((typed) => typed.trim().toLowerCase().normalize("NFC"))
  .refine((address) => address.length <= LIMITS.address && ADDRESS.test(address), problem("address_form"));

export const usernameSchema = z
  .string()
  .trim()
  .refine(hasUsernameLength, problem("username_length"))
  .refine(hasUsernameCharacters, problem("username_characters"));

const newPasswordSchema = z.string().refine((password) => {
  const length = countCodePoints(password);
  return length >= LIMITS.passwordMin && length <= LIMITS.passwordMax;
}, problem("password_length"));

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
  password: z.string().min(1, problem("required")),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const linkRequestSchema = z.strictObject({ email: addressSchema });

export const mailedTokenSchema = z.strictObject({ token: z.string() });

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
  currentPassword: z.string().optional(),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const meSchema = authorSchema.extend({
  role: z.enum(["user", "moderator"]),
  signInEmail: z.string(),
  hasPassword: z.boolean(),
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

export const signedInSchema = z.object({ token: z.string(), user: meSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const redeemedLinkSchema = signedInSchema.extend({ credentialsReset: z.boolean() });
export type RedeemedLink = z.infer<typeof redeemedLinkSchema>;
