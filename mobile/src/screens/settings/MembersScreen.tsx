import UserPlus from "lucide-react-native/icons/user-plus";
import { RemovedMembers } from "@/components/settings/RemovedMembers";
import { MemberList } from "@/components/teams/MemberList";
import { IconButton, Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import type { RootScreenProps } from "@/navigation/types";

export function MembersScreen({ navigation }: RootScreenProps<"Members">) {
  const team = useCurrentTeam();
  return (
    <Screen
      scroll={false}
      title="Members"
      subtitle={team.name}
      right={
        <IconButton
          variant="header"
          icon={UserPlus}
          label="Invite people"
          onPress={() => navigation.navigate("Invite")}
        />
      }
    >
      <MemberList
        includesSelf
        footer={team.role === "admin" ? <RemovedMembers /> : null}
        onSelect={(userId) => navigation.navigate("MemberProfile", { userId })}
      />
    </Screen>
  );
}
