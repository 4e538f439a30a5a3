import type { ShiftChange } from "@rotapin/core/schemas/shifts";
import type { AppliedShiftChange } from "../shifts/plan-write";
import type { MemberTransaction } from "../teams/transaction";

export const queueShiftAlerts: (
  transaction: MemberTransaction,
  changes: AppliedShiftChange[],
  cause: ShiftChange["cause"],
) => Promise<void> = async () => {};
