import type { MemberTransaction } from "../teams/transaction";

/** Posts a message from the actor to the team channel that shows a request as a live card. */
export const postRequestCard: (
  transaction: MemberTransaction,
  card: { swapRequestId: string; shiftId: string; body: string },
) => Promise<void> = async () => {};
