import { buildPlaceholderEmail } from "../auth/contacts";
import type { DatabaseClient } from "../database/client";

export const FORMER_MEMBER_NAME = "Former member";

/** Erases the names that sheets printed for `userId`, from shifts, history and baselines. */
async function erasePrintedNames(db: DatabaseClient, userId: string, teamIds: string[]) {
  const replacement = JSON.stringify({ printedName: FORMER_MEMBER_NAME });
  await db.$executeRaw`
    WITH printed AS (
      SELECT "shiftId", array_agg(lower(name)) AS names FROM (
        SELECT "shiftId", name FROM "ImportedShift"
        WHERE "teamId" = ANY(${teamIds}::uuid[]) AND "memberId" = ${userId}::uuid
        UNION
        SELECT "shiftId", before ->> 'printedName'
        FROM "Shift" JOIN "ShiftChange" ON "shiftId" = "Shift".id
        WHERE "teamId" = ANY(${teamIds}::uuid[])
          AND cause = 'nameLink' AND after ->> 'assigneeId' = ${userId}
      ) match
      GROUP BY "shiftId"
    ), shift AS (
      UPDATE "Shift" SET "printedName" = ${FORMER_MEMBER_NAME} FROM printed
      WHERE id = "shiftId" AND lower("printedName") = ANY(names)
    ), baseline AS (
      UPDATE "ImportedShift" SET name = NULL FROM printed
      WHERE "ImportedShift"."shiftId" = printed."shiftId" AND lower(name) = ANY(names)
    )
    UPDATE "ShiftChange" SET
      before = CASE WHEN lower(before ->> 'printedName') = ANY(names)
        THEN before || ${replacement}::jsonb ELSE before END,
      after = CASE WHEN lower(after ->> 'printedName') = ANY(names)
        THEN after || ${replacement}::jsonb ELSE after END
    FROM printed
    WHERE "ShiftChange"."shiftId" = printed."shiftId"
      AND coalesce(before ->> 'printedName', after ->> 'printedName') IS NOT NULL`;
}

/** The responses that teammates' retries would get name the assignee of a shift. */
async function eraseStoredResponses(db: DatabaseClient, userId: string, teamIds: string[]) {
  await db.$executeRaw`
    UPDATE "IdempotencyKey"
    SET response = response || jsonb_build_object('assigneeName', ${FORMER_MEMBER_NAME}::text)
    WHERE response ->> 'assigneeId' = ${userId}
      AND "userId" IN (SELECT "userId" FROM "Membership" WHERE "teamId" = ANY(${teamIds}::uuid[]))`;
}

/** Erases the user's contact, and their names in the present and former teams `teamIds`. */
export async function anonymizeUser(
  db: DatabaseClient,
  { userId, teamIds, now }: { userId: string; teamIds: string[]; now: Date },
): Promise<void> {
  const { email, phoneNumber } = await db.user.findUniqueOrThrow({ where: { id: userId } });
  await db.verification.deleteMany({ where: { identifier: `sign-in-otp-${email}` } });
  if (phoneNumber) await db.smsCode.deleteMany({ where: { phoneNumber } });
  await eraseStoredResponses(db, userId, teamIds);
  await erasePrintedNames(db, userId, teamIds);
  await db.user.update({
    where: { id: userId },
    data: {
      name: FORMER_MEMBER_NAME,
      email: buildPlaceholderEmail(),
      phoneNumber: null,
      deletedAt: now,
    },
  });
}
