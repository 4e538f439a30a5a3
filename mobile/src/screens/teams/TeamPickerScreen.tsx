import type { Team } from "@rotapin/core/schemas/teams";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { DeleteAccountButton } from "@/components/settings/DeleteAccountButton";
import { CreateTeamSheet } from "@/components/teams/CreateTeamSheet";
import { JoinTeamSheet } from "@/components/teams/JoinTeamSheet";
import { TeamList } from "@/components/teams/TeamList";
import { Button, IconButton, QueryState, Screen } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useSignOut } from "@/hooks/useSignOut";
import { useTeams } from "@/lib/queries/teams";
import { selectTeam } from "@/lib/state/team-store";
import { openSchedule } from "@/navigation/actions";
import type { RootScreenProps } from "@/navigation/types";

export function TeamPickerScreen({ route }: RootScreenProps<"FirstTeam" | "TeamPicker">) {
  const user = useCurrentUser();
  const teams = useTeams();
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<"create" | "join" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openTeam(team: Team) {
    closeSheet();
    selectTeam(team.id);
    // After the first selection, the navigator itself replaces this screen.
    if (route.name === "TeamPicker") openSchedule();
  }

  return (
    <Screen
      title="Your teams"
      subtitle={user.displayName}
      right={<IconButton variant="header" icon={LogOut} label="Sign out" onPress={signOut} />}
      footer={
        <>
          <Button
            size="large"
            icon={Plus}
            label="Create team"
            onPress={() => setOpenSheet("create")}
          />
          <Button
            size="large"
            variant="soft"
            icon={KeyRound}
            label="Join with code"
            onPress={() => setOpenSheet("join")}
          />
        </>
      }
    >
      <QueryState query={teams}>
        {(data) => <TeamList teams={data} onSelect={openTeam} />}
      </QueryState>
      {/* Settings needs a team, so a user without one deletes their account here. */}
      {teams.data?.length === 0 && <DeleteAccountButton />}
      <CreateTeamSheet isOpen={openSheet === "create"} onClose={closeSheet} onCreated={openTeam} />
      <JoinTeamSheet isOpen={openSheet === "join"} onClose={closeSheet} onJoined={openTeam} />
    </Screen>
  );
}
