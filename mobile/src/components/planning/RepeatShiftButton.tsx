import type { Shift } from "@rotapin/core/schemas/shifts";

export function RepeatShiftButton(_props: { shift: Shift }) {
  return null;
}
