import { Screen } from "@/components/ui";

export function ShiftDetailScreen() {
  return <Screen title="Shift details">{null}</Screen>;
}
