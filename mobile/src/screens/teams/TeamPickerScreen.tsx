import type { Team } from "@rotapin/core/schemas/teams";
import KeyRound from "lucide-react-native/icons/key-round";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { AccountMenu } from "@/components/settings/AccountMenu";
import { CreateTeamSheet } from "@/components/teams/CreateTeamSheet";
import { JoinTeamSheet } from "@/components/teams/JoinTeamSheet";
import { TeamList } from "@/components/teams/TeamList";
import { Button, QueryState, Screen } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useTeams } from "@/lib/queries/teams";
import { selectTeam } from "@/lib/state/team-store";
import { openSchedule } from "@/navigation/actions";
import type { RootScreenProps } from "@/navigation/types";

export function TeamPickerScreen({ route }: RootScreenProps<"FirstTeam" | "TeamPicker">) {
  const user = useCurrentUser();
  const teams = useTeams();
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
      right={<AccountMenu />}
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

      <CreateTeamSheet isOpen={openSheet === "create"} onClose={closeSheet} onCreated={openTeam} />
      <JoinTeamSheet isOpen={openSheet === "join"} onClose={closeSheet} onJoined={openTeam} />
    </Screen>
  );
}
