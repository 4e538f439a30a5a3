import { SIGN_IN_CODE_TTL_MINUTES } from "@rotapin/core/limits";
import type { RequestCodeInput, Session } from "@rotapin/core/schemas/users";
import { isAPIError } from "better-auth/api";
import type { ServerContext } from "../../context";
import { ApiError } from "../errors";
import { getUser } from "../users/profile";
import { createSmsCode } from "./codes";
import { parseContact, sendToContact, type Contact } from "./contacts";
import { limitCodeRequests, limitWrongCodes } from "./sign-in-limits";

/** Does the same work whether or not the account exists, so the response reveals neither. */
export async function sendSignInCode(
  context: ServerContext,
  input: RequestCodeInput,
  clientAddress: string,
): Promise<void> {
  const { auth, rateLimiter } = context;
  const contact = parseContact(input, context.smsSender !== null);
  await limitCodeRequests(rateLimiter, { contact, clientAddress });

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
  const { headers, response } = await limitWrongCodes(rateLimiter, { contact, clientAddress }, () =>
    createSession(context, contact, input.code),
  );

  const token = headers.get("set-auth-token");
  if (!token) throw new Error("Better Auth returned no set-auth-token header");
  return { token, user: await getUser(context.db, response.user.id) };
}
