import { Screen } from "@/components/ui";

export function ShiftEditorScreen() {
  return <Screen title="Edit shift">{null}</Screen>;
}
