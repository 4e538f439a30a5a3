import type { DatabaseClient } from "../database/client";
import type { MemberTransaction } from "../teams/transaction";

export const deleteMemberAlertData: (
  transaction: MemberTransaction,
  userId: string,
) => Promise<void> = async () => {};

export const deleteUserAlertData: (
  db: DatabaseClient,
  userId: string,
) => Promise<void> = async () => {};
