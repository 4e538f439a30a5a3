import type { Shift } from "@rotapin/core/schemas/shifts";

export function ShiftRequestActions(_props: { shift: Shift }) {
  return null;
}
