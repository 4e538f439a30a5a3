import type { ReactNode } from "react";

export function WeekMenu({ children }: { weekStart: string; children: ReactNode }) {
  return children;
}
