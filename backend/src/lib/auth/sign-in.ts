import { SIGN_IN_CODE_TTL_MINUTES } from "@rotapin/core/limits";
import type { RequestCodeInput, Session } from "@rotapin/core/schemas/users";
import { isAPIError } from "better-auth/api";
import type { ServerContext } from "../../context";
import { ApiError } from "../errors";
import type { RateLimit } from "../rate-limiter";
import { getUser } from "../users/profile";
import { createSmsCode } from "./codes";
import { parseContact, sendToContact, type Contact } from "./contacts";

// Per-address limits leave room for a large team that signs in on one Wi-Fi network.
const RATE_LIMITS = {
  codesPerContact: { name: "codesPerContact", maxCount: 6, windowSeconds: 600 },
  codesPerAddress: { name: "codesPerAddress", maxCount: 600, windowSeconds: 600 },
  smsPerAddress: { name: "smsPerAddress", maxCount: 300, windowSeconds: 3600 },
  failuresPerContact: { name: "failuresPerContact", maxCount: 15, windowSeconds: 3600 },
  failuresPerAddress: { name: "failuresPerAddress", maxCount: 600, windowSeconds: 600 },
} satisfies Record<string, RateLimit>;

/** Does the same work whether or not the account exists, so the response reveals neither. */
export async function sendSignInCode(
  context: ServerContext,
  input: RequestCodeInput,
  clientAddress: string,
): Promise<void> {
  const { auth, rateLimiter } = context;
  const contact = parseContact(input, context.smsSender !== null);
  await rateLimiter.consume(RATE_LIMITS.codesPerAddress, clientAddress);
  await rateLimiter.consume(RATE_LIMITS.codesPerContact, contact.address);
  if (contact.kind === "phone") await rateLimiter.consume(RATE_LIMITS.smsPerAddress, clientAddress);

  const code =
    contact.kind === "email"
      ? await auth.api.createVerificationOTP({ body: { email: contact.address, type: "sign-in" } })
      : await createSmsCode(context, contact.address);
  const subject = `${code} is your Rotapin code`;
  const smsText = `${subject}. It works for ${SIGN_IN_CODE_TTL_MINUTES} minutes.`;
  const text = `${smsText}\n\nIf you didn't ask for it, you can ignore this e-mail.`;
  try {
    await sendToContact(context, contact, { subject, text, smsText });
  } catch (error) {
    context.logger.error({ err: error, kind: contact.kind }, "Sign-in code delivery failed");
    throw new ApiError(
      503,
      "DELIVERY_FAILED",
      "We couldn't send your code. Try again in a moment.",
    );
  }
}

async function createSession({ auth }: ServerContext, contact: Contact, code: string) {
  try {
    return contact.kind === "email"
      ? await auth.api.signInEmailOTP({
          body: { email: contact.address, otp: code },
          returnHeaders: true,
        })
      : await auth.api.verifyPhoneNumber({
          body: { phoneNumber: contact.address, code },
          returnHeaders: true,
        });
  } catch (error) {
    if (!isAPIError(error) || error.statusCode >= 500) throw error;
    throw new ApiError(400, "INVALID_CODE", "That code is wrong or has expired");
  }
}

/** Exchanges a code for a session, and creates the account on first sign-in. */
export async function verifySignInCode(
  context: ServerContext,
  input: RequestCodeInput & { code: string },
  clientAddress: string,
): Promise<Session> {
  const { rateLimiter } = context;
  const contact = parseContact(input, context.smsSender !== null);
  // A resend resets a code's own attempt count, so failures are also limited across codes.
  await rateLimiter.consume(RATE_LIMITS.failuresPerAddress, clientAddress);
  await rateLimiter.consume(RATE_LIMITS.failuresPerContact, contact.address);
  const { headers, response } = await createSession(context, contact, input.code);
  await rateLimiter.refund(RATE_LIMITS.failuresPerAddress, clientAddress);
  await rateLimiter.refund(RATE_LIMITS.failuresPerContact, contact.address);

  const token = headers.get("set-auth-token");
  if (!token) throw new Error("Better Auth returned no set-auth-token header");
  return { token, user: await getUser(context.db, response.user.id) };
}
