import type { DatabaseClient } from "../database/client";

export const deleteUserChatData: (
  db: DatabaseClient,
  userId: string,
) => Promise<void> = async () => {};
