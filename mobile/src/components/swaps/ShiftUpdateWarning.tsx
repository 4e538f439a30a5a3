import type { SwapRequest } from "@rotapin/core/schemas/swaps";
import { Banner } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { useShift } from "@/lib/queries/shifts";
import { findFinalAssignment, formatShiftUpdate } from "@/lib/swaps/shift-update";

/** A closed request keeps its original times, so this reports a later change to the viewer's shift. */
export function ShiftUpdateWarning({ request }: { request: SwapRequest }) {
  const display = useTimeDisplay();
  const now = useNow();
  const assignment = findFinalAssignment(request, useCurrentUser().id);
  const isUpcoming = assignment !== undefined && assignment.end > now.toISOString();
  const { data: shift } = useShift(isUpcoming ? assignment.id : undefined);
  const message = assignment && shift && formatShiftUpdate(assignment, shift, display);
  return message ? <Banner tone="warning" message={message} /> : null;
}
