import type { Shift } from "@rotapin/core/schemas/shifts";
import { Badge } from "@/components/ui";
import { useRequests } from "@/lib/queries/swaps";
import { findShiftRequest } from "@/lib/swaps/lists";

/** Marks a shift that is part of an unfinished request. */
export function ShiftRequestBadge({ shift }: { shift: Shift }) {
  const request = findShiftRequest(useRequests().data, shift.id);
  if (!request) return null;
  if (request.status !== "open") return <Badge tone="warning" label="Needs approval" />;
  if (request.type === "swap") return <Badge label="Swap pending" />;
  return <Badge tone="success" label={request.type === "cover" ? "Needs cover" : "Open shift"} />;
}
