import { randomUUID } from "node:crypto";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from "@rotapin/core/limits";
import { prismaAdapter } from "better-auth/adapters/prisma";
import { betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import { emailOTP } from "better-auth/plugins/email-otp";
import { phoneNumber } from "better-auth/plugins/phone-number";
import { consumeSmsCode, hashCode, MAX_CODE_ATTEMPTS, type CodeContext } from "./codes";
import { buildPlaceholderEmail } from "./contacts";
import { getSessionExpiry } from "./sessions";

// Both plugins require a sender, but hide its failures from the caller. `sendSignInCode` delivers
// codes itself so that it can report a failure.
function rejectPluginDelivery(): never {
  throw new Error("Sign-in codes must be delivered through sendSignInCode");
}

/** Better Auth is called only from our own routes; its HTTP handler is not mounted. */
export function createAuth(context: CodeContext) {
  const { db, settings, clock } = context;
  return betterAuth({
    baseURL: settings.PUBLIC_URL,
    secret: settings.AUTH_SECRET,
    database: prismaAdapter(db, { provider: "postgresql" }),
    databaseHooks: {
      session: {
        create: { before: async () => ({ data: { expiresAt: getSessionExpiry(clock.now()) } }) },
      },
    },
    advanced: { database: { generateId: () => randomUUID() } },
    telemetry: { enabled: false },
    logger: { disabled: true },
    plugins: [
      bearer({ requireSignature: true }),
      emailOTP({
        otpLength: SIGN_IN_CODE_LENGTH,
        expiresIn: SIGN_IN_CODE_TTL_MINUTES * 60,
        allowedAttempts: MAX_CODE_ATTEMPTS,
        storeOTP: { hash: async (code) => hashCode(settings.AUTH_SECRET, code) },
        sendVerificationOTP: rejectPluginDelivery,
      }),
      phoneNumber({
        sendOTP: rejectPluginDelivery,
        verifyOTP: ({ phoneNumber, code }) => consumeSmsCode(context, phoneNumber, code),
        signUpOnVerification: {
          getTempEmail: buildPlaceholderEmail,
          // The default is the phone number, which teammates would then see.
          getTempName: () => "",
        },
      }),
    ],
  });
}

export type Auth = ReturnType<typeof createAuth>;
