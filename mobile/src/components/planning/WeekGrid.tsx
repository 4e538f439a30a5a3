import type { Shift } from "@rotapin/core/schemas/shifts";

export function WeekGrid(_props: { weekStart: string; shifts: Shift[] }) {
  return null;
}
