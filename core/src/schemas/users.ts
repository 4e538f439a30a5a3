import * as z from "zod";
import { MAX_DISPLAY_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from "../limits";
import { createTextSchema, idSchema, instantSchema } from "./common";

/** The signed-in user's own record. Teammates only ever receive a `Member`. */
export const userSchema = z.object({
  id: idSchema,
  /** The normalized e-mail address or E.164 number used to sign in. */
  authSubject: z.string(),
  /** Empty until the user sets it after the first sign-in. */
  displayName: z.string(),
  contactHidden: z.literal(true),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, "Enter your name"),
});

export const requestCodeSchema = z.object({
  contact: createTextSchema(254).min(1, "Enter your e-mail address or phone number"),
  /** The device's ISO 3166 region, used to parse a phone number that has no country code. */
  region: z.string().max(3).optional(),
});
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;

export const verifyCodeSchema = requestCodeSchema.extend({
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), "Enter the six-digit code"),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** Server settings that the app needs before sign-in. */
export const serverConfigSchema = z.object({
  isSmsEnabled: z.boolean(),
  publicUrl: z.string(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
