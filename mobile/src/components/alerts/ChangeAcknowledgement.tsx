import type { Shift, ShiftChange } from "@rotapin/core/schemas/shifts";

export function ChangeAcknowledgement(_props: { shift: Shift; change: ShiftChange }) {
  return null;
}
