import { Screen } from "@/components/ui";

export function ChatScreen() {
  return <Screen title="Team chat">{null}</Screen>;
}
