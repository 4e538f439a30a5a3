import { Screen } from "@/components/ui";

export function SwapsScreen() {
  return <Screen title="Swaps and covers">{null}</Screen>;
}
