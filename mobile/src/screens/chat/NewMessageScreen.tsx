import { MemberList } from "@/components/teams/MemberList";
import { Screen } from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

export function NewMessageScreen({ navigation }: RootScreenProps<"NewMessage">) {
  return (
    <Screen scroll={false} title="New message" backIcon="close">
      <MemberList onSelect={(userId) => navigation.replace("DirectChat", { userId })} />
    </Screen>
  );
}
