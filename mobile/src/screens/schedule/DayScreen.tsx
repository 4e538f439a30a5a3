import { Screen } from "@/components/ui";

export function DayScreen() {
  return <Screen title="Day">{null}</Screen>;
}
