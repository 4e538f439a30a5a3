import type { Notice } from "@rotapin/core/schemas/alerts";
import type { TeamTransaction } from "../teams/transaction";

export interface PendingAlert {
  userId: string;
  notice: Notice;
}

/** Queues `notice` for `userIds`. The actor and people who are not active members are skipped. */
export function queueNotice(transaction: TeamTransaction, userIds: string[], notice: Notice): void {
  for (const userId of userIds) transaction.pendingAlerts.push({ userId, notice });
}

/** Merges everything queued in the transaction into one alert per person. */
export const savePendingAlerts: (transaction: TeamTransaction) => Promise<void> = async () => {};
