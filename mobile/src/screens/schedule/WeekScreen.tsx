import { Screen } from "@/components/ui";

export function WeekScreen() {
  return <Screen title="Schedule">{null}</Screen>;
}
