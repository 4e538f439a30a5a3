import { alertContentSchema } from "@rotapin/core/schemas/alerts";
import type { DatabaseClient } from "../database/client";
import type { MemberTransaction } from "../teams/transaction";
import { FORMER_MEMBER_NAME } from "../users/anonymization";
import { replaceMention, type Mentions } from "./mentions";

export async function deleteMemberAlertData(
  { db, team }: MemberTransaction,
  userId: string,
): Promise<void> {
  const where = { teamId: team.id, userId };
  await db.alert.deleteMany({ where });
  await db.shiftAcknowledgement.deleteMany({ where: { ...where, acknowledgedAt: null } });
}

/** Shift changes refer to people by id, so only the text of notices holds a name. */
async function eraseMentions(db: DatabaseClient, userId: string) {
  const records = await db.$queryRaw<{ id: string; content: unknown; mentions: Mentions }[]>`
    SELECT id, content, mentions FROM "Alert"
    WHERE "teamId" IN (SELECT "teamId" FROM "Membership" WHERE "userId" = ${userId}::uuid)
      AND mentions ->> ${userId}::text IS NOT NULL
    ORDER BY id FOR NO KEY UPDATE`;
  const rows = records.map(({ id, content, mentions }) => ({
    id,
    notices: alertContentSchema
      .parse(content)
      .notices.map((notice) =>
        replaceMention(notice, mentions, { userId, replacement: FORMER_MEMBER_NAME }),
      ),
  }));
  await db.$executeRaw`
    UPDATE "Alert" SET
      content = jsonb_set(content, '{notices}', erased.notices),
      mentions = mentions - ${userId}::text
    FROM jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) AS erased(id uuid, notices jsonb)
    WHERE "Alert".id = erased.id`;
}

/** The user's own alerts and reminders have already gone with each membership. */
export async function deleteUserAlertData(db: DatabaseClient, userId: string): Promise<void> {
  await db.preference.deleteMany({ where: { userId } });
  await eraseMentions(db, userId);
  // Stored events hold worded copies of alerts. Without the copy, a client refetches its inbox.
  await db.$executeRaw`
    UPDATE "TeamEvent" SET payload = payload - 'alert'
    WHERE "teamId" IN (SELECT "teamId" FROM "Membership" WHERE "userId" = ${userId}::uuid)
      AND payload -> 'alert' IS NOT NULL`;
}
