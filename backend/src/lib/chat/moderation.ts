import type { ReportedMessage } from "@rotapin/core/schemas/chat";
import type { UserContext } from "../../context";
import { Prisma } from "../../generated/prisma/client";
import { queueNotice } from "../alerts/queue";
import { ConflictError, ForbiddenError, ValidationError } from "../errors";
import { emitEvent } from "../events/emit";
import { requireAdmin } from "../teams/access";
import { listAdminIds } from "../teams/members";
import {
  runAdminTransaction,
  runMemberTransaction,
  type MemberTransaction,
} from "../teams/transaction";
import { assertParticipant, canModerate, getAudience, getMessageRecord } from "./access";
import { getMessage } from "./history";
import { MESSAGE_JSON } from "./message-json";

const MAX_LISTED_REPORTS = 100;

async function closeReports(transaction: MemberTransaction, messageId: string) {
  const { db, team } = transaction;
  const { count } = await db.messageReport.deleteMany({ where: { messageId } });
  if (count === 0) return;
  emitEvent(transaction, { type: "messageReports.changed" }, await listAdminIds(db, team.id));
}

/** Erases a message's content. Deleting a deleted message succeeds and changes nothing. */
export async function deleteMessage(context: UserContext, messageId: string): Promise<void> {
  const record = await getMessageRecord(context.db, messageId);
  const { conversation, authorId, sequence } = record;
  await runMemberTransaction(context, conversation.teamId, async (transaction) => {
    const { db, team, actor, now } = transaction;
    if (authorId !== actor.userId && !(await canModerate(db, actor, record))) {
      throw new ForbiddenError();
    }
    const emptyContent = { body: "", shiftId: null, swapRequestId: null, photoSize: Prisma.DbNull };
    const { count } = await db.message.updateMany({
      where: { id: messageId, deletedAt: null },
      data: { ...emptyContent, deletedAt: now },
    });
    if (count === 0) return;
    await db.messagePhoto.deleteMany({ where: { messageId } });
    await closeReports(transaction, messageId);

    const message = await getMessage(db, messageId);
    // The stored event holds a copy of the content, which a replay would otherwise reveal.
    await db.teamEvent.updateMany({
      where: { teamId: team.id, sequence },
      data: { payload: { type: "message", ...message } },
    });
    emitEvent(transaction, { type: "message.deleted", message }, getAudience(conversation));
  });
}

/** Shows a message to the team's admins. Only its first open report alerts them. */
export async function reportMessage(
  context: UserContext,
  messageId: string,
  reason: string | null,
): Promise<void> {
  const { conversation } = await getMessageRecord(context.db, messageId);
  await runMemberTransaction(context, conversation.teamId, async (transaction) => {
    const { db, team, actor, now } = transaction;
    assertParticipant(conversation, actor);
    const { authorId, isDeleted } = await getMessage(db, messageId);
    if (authorId === actor.userId) throw new ValidationError("You can't report your own message");
    if (isDeleted) throw new ConflictError("MESSAGE_DELETED", "This message was already deleted");

    const isFirstReport = (await db.messageReport.count({ where: { messageId } })) === 0;
    const key = { messageId, reporterId: actor.userId };
    await db.messageReport.upsert({
      where: { messageId_reporterId: key },
      create: { ...key, teamId: team.id, reason, createdAt: now },
      update: { reason: reason ?? undefined },
    });
    const adminIds = await listAdminIds(db, team.id);
    emitEvent(transaction, { type: "messageReports.changed" }, adminIds);
    if (!isFirstReport) return;
    queueNotice(transaction, adminIds, {
      title: "A message was reported",
      detail: "Read it, then remove it or keep it.",
      target: { screen: "messageReports" },
    });
  });
}

export async function dismissReports(context: UserContext, messageId: string): Promise<void> {
  const { conversation } = await getMessageRecord(context.db, messageId);
  await runAdminTransaction(context, conversation.teamId, (transaction) =>
    closeReports(transaction, messageId),
  );
}

/** Messages with open reports, longest waiting first. */
export async function listReportedMessages(
  context: UserContext,
  teamId: string,
): Promise<ReportedMessage[]> {
  await requireAdmin(context, teamId);
  return context.db.$queryRaw<ReportedMessage[]>`
    SELECT ${MESSAGE_JSON} AS message, kind::text AS "conversationKind",
      json_agg(json_build_object('reporterName', reporter.name, 'reason', reason)
        ORDER BY report."createdAt") AS reports
    FROM "MessageReport" report
    JOIN "User" reporter ON reporter.id = "reporterId"
    JOIN "Message" message ON message.id = "messageId"
    JOIN "Conversation" conversation ON conversation.id = "conversationId"
    WHERE report."teamId" = ${teamId}::uuid
    GROUP BY message.id, kind
    ORDER BY min(report."createdAt") LIMIT ${MAX_LISTED_REPORTS}`;
}
