import { emitEvent } from "../events/emit";
import type { JobDefinition } from "../jobs/queue";
import { runTeamTransaction, type TeamTransaction } from "../teams/transaction";
import { queuePartyNotices, REQUEST_NOUNS } from "./notices";
import { findRequests } from "./queries";

const buildOverdueFilter = (now: Date) => ({ closedAt: null, expiresAt: { lte: now } });

async function expireTeamRequests(transaction: TeamTransaction) {
  const { db, team, now } = transaction;
  const requests = await findRequests(db, { ...buildOverdueFilter(now), teamId: team.id });
  if (requests.length === 0) return;
  await db.$executeRaw`
    UPDATE "SwapRequest" SET status = 'expired', "closedAt" = "expiresAt"
    WHERE id = ANY(${requests.map(({ id }) => id)}::uuid[])`;
  for (const request of requests) {
    queuePartyNotices(transaction, request, {
      title: `The ${REQUEST_NOUNS[request.type]} expired`,
      detail: "It didn't go through in time, so the schedule stays as it was.",
    });
  }
  emitEvent(transaction, { type: "swaps.changed" });
}

/** Reads and actions already treat an overdue request as expired. This stores it and notifies. */
export const expireRequestsJob: JobDefinition = {
  name: "expireSwapRequests",
  cron: "* * * * *",
  async run(context) {
    const groups = await context.db.swapRequest.groupBy({
      by: "teamId",
      where: buildOverdueFilter(context.clock.now()),
    });
    for (const { teamId } of groups) await runTeamTransaction(context, teamId, expireTeamRequests);
  },
};
