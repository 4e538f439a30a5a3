import { randomUUID } from "node:crypto";
import type { RequestCodeInput } from "@rotapin/core/schemas/users";
import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import * as z from "zod";
import type { Services } from "../../services";
import { ValidationError } from "../errors";

const PLACEHOLDER_EMAIL_SUFFIX = "@accounts.rotapin.invalid";

/** A normalized sign-in address: a lower-case e-mail address or an E.164 number. */
export interface Contact {
  kind: "email" | "phone";
  address: string;
}

/** Better Auth requires a unique e-mail address, also for phone and deleted accounts. */
export function buildPlaceholderEmail(): string {
  return randomUUID() + PLACEHOLDER_EMAIL_SUFFIX;
}

export function parseContact(
  { contact, region }: RequestCodeInput,
  isSmsEnabled: boolean,
): Contact {
  // Contact apps wrap copied values in invisible direction marks.
  const text = contact.replace(/\p{Cf}/gu, "");
  if (text.includes("@") || !isSmsEnabled) {
    const address = text.toLowerCase();
    if (!z.email().safeParse(address).success || address.endsWith(PLACEHOLDER_EMAIL_SUFFIX)) {
      throw new ValidationError("Enter an e-mail address, such as name@example.com");
    }
    return { kind: "email", address };
  }
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  if (!phoneNumber?.isPossible()) {
    throw new ValidationError(
      "Enter an e-mail address, or a phone number with its country code, such as +44 7700 900123",
    );
  }
  return { kind: "phone", address: phoneNumber.number };
}

export function getUserContact(user: { email: string; phoneNumber: string | null }): Contact {
  return user.phoneNumber
    ? { kind: "phone", address: user.phoneNumber }
    : { kind: "email", address: user.email };
}

/** Sends `subject` and `text` by e-mail, or `smsText` by SMS. */
export async function sendToContact(
  { mailer, smsSender }: Pick<Services, "mailer" | "smsSender">,
  contact: Contact,
  { subject, text, smsText }: { subject: string; text: string; smsText: string },
): Promise<void> {
  if (contact.kind === "email") return mailer.send({ to: contact.address, subject, text });
  if (!smsSender) throw new Error("Cannot send to a phone contact: SMS_GATEWAY_URL is not set");
  return smsSender.send({ to: contact.address, text: smsText });
}
