import type { Shift } from "@rotapin/core/schemas/shifts";

export function ReminderLabel(_props: { shift: Shift }) {
  return null;
}
