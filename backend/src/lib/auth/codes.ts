import { createHmac, randomInt } from "node:crypto";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from "@rotapin/core/limits";
import { MINUTE_MS } from "@rotapin/core/time/intervals";
import type { ServerSettings } from "../../env";
import type { Clock } from "../../services";
import type { Database } from "../database/client";

export const MAX_CODE_ATTEMPTS = 5;

export interface CodeContext {
  db: Database;
  settings: ServerSettings;
  clock: Clock;
}

/** Keyed, because an unkeyed hash of six digits is trivial to reverse. */
export function hashCode(secret: string, code: string): string {
  return createHmac("sha256", secret).update(`sign-in-code:${code}`).digest("base64url");
}

/** Replaces any earlier code for `phoneNumber` and returns the new one. */
export async function createSmsCode(context: CodeContext, phoneNumber: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const record = {
    phoneNumber,
    codeHash: hashCode(context.settings.AUTH_SECRET, code),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now().getTime() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  };
  await context.db.smsCode.upsert({ where: { phoneNumber }, create: record, update: record });
  return code;
}

/** Counts one attempt and, if `code` is correct, deletes it. Both steps are atomic. */
export async function consumeSmsCode(
  { db, settings, clock }: CodeContext,
  phoneNumber: string,
  code: string,
): Promise<boolean> {
  const attempt = await db.smsCode.updateMany({
    where: { phoneNumber, attemptCount: { lt: MAX_CODE_ATTEMPTS }, expiresAt: { gt: clock.now() } },
    data: { attemptCount: { increment: 1 } },
  });
  if (attempt.count === 0) return false;
  const deletion = await db.smsCode.deleteMany({
    where: { phoneNumber, codeHash: hashCode(settings.AUTH_SECRET, code) },
  });
  return deletion.count === 1;
}
