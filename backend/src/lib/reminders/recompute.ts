import type { AppliedShiftChange } from "../shifts/plan-write";
import type { MemberTransaction } from "../teams/transaction";

export const recomputeShiftReminders: (
  transaction: MemberTransaction,
  changes: AppliedShiftChange[],
) => Promise<void> = async () => {};
