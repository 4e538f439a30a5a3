import type { AppliedShiftChange } from "../shifts/plan-write";
import type { MemberTransaction } from "../teams/transaction";

export const cancelRequestsOnShifts: (
  transaction: MemberTransaction,
  changes: AppliedShiftChange[],
) => Promise<void> = async () => {};

export const cancelRequestsOfMember: (
  transaction: MemberTransaction,
  userId: string,
) => Promise<void> = async () => {};
