import { RemovedMembers } from "@/components/settings/RemovedMembers";
import { InviteButton } from "@/components/share/InviteButton";
import { MemberList } from "@/components/teams/MemberList";
import { Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import type { RootScreenProps } from "@/navigation/types";

export function MembersScreen({ navigation }: RootScreenProps<"Members">) {
  const team = useCurrentTeam();
  return (
    <Screen scroll={false} title="Members" subtitle={team.name} footer={<InviteButton />}>
      <MemberList
        includesSelf
        footer={team.role === "admin" ? <RemovedMembers /> : null}
        onSelect={(userId) => navigation.navigate("MemberProfile", { userId })}
      />
    </Screen>
  );
}
