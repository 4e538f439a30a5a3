import { MemberList } from "@/components/teams/MemberList";
import { Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import type { RootScreenProps } from "@/navigation/types";

export function NewMessageScreen({ navigation }: RootScreenProps<"NewMessage">) {
  const team = useCurrentTeam();
  return (
    <Screen scroll={false} title="New message" subtitle={team.name} backIcon="close">
      <MemberList onSelect={(userId) => navigation.replace("DirectChat", { userId })} />
    </Screen>
  );
}
