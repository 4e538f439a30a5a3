import type { Shift } from "@rotapin/core/schemas/shifts";

export function ShiftRequestBadge(_props: { shift: Shift }) {
  return null;
}
