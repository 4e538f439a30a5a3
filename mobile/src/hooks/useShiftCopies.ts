import { planShiftCopies, type CopyRequest, type ShiftCopy } from "@rotapin/core/planning/copies";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { useMemo } from "react";
import { useMembers } from "@/lib/queries/teams";
import { useCurrentTeam } from "./useCurrentTeam";

/** Previews copies by the rules that the server applies. Undefined until every input has loaded. */
export function useShiftCopies(
  requests: CopyRequest[] | undefined,
  existingShifts: Shift[] | undefined,
): ShiftCopy[] | undefined {
  const timeZone = useCurrentTeam().timezone;
  const members = useMembers().data;
  return useMemo(() => {
    if (!requests || !existingShifts || !members) return undefined;
    const activeMemberIds = new Set(members.map(({ userId }) => userId));
    return planShiftCopies(requests, { timeZone, existingShifts, activeMemberIds });
  }, [requests, existingShifts, members, timeZone]);
}
