import type { MemberTransaction } from "../teams/transaction";
import { sendMessageInTransaction } from "./send";

/** Posts a message from the actor to the team channel that shows a request as a live card. */
export async function postRequestCard(
  transaction: MemberTransaction,
  card: { swapRequestId: string; shiftId: string; body: string },
): Promise<void> {
  const { db, team } = transaction;
  const channel = await db.conversation.findFirstOrThrow({
    where: { teamId: team.id, kind: "team" },
  });
  await sendMessageInTransaction(transaction, { ...card, conversationId: channel.id });
}
