import { createTeamSchema } from "@rotapin/core/schemas/teams";
import Globe from "lucide-react-native/icons/globe";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { RenameRow } from "@/components/settings/RenameRow";
import {
  ListGroup,
  ListRow,
  NotAllowedState,
  Screen,
  SelectField,
  SwitchRow,
} from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { formatTimeZone } from "@/lib/format";
import { updateTeam, useUpdateTeam } from "@/lib/queries/team-management";
import type { RootScreenProps } from "@/navigation/types";

const WEEKDAY_OPTIONS = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
].map((label, value) => ({ label, value }));
const REST_HOUR_PRESETS = [8, 9, 10, 11, 12, 14];
const WEEKLY_HOUR_PRESETS = [20, 30, 35, 38, 40, 44, 45, 48, 50, 60];

function buildHourOptions(presets: number[], currentHours: number | null, prefix: string) {
  const hours = [...new Set([...presets, currentHours])].filter((value) => value !== null);
  return [
    { value: null, label: "Off" },
    ...hours.map((value) => ({ value, label: `${prefix} ${value} hours` })),
  ];
}

export function TeamSettingsScreen({ navigation }: RootScreenProps<"TeamSettings">) {
  const savedTeam = useCurrentTeam();
  const { mutate, isPending, variables } = useUpdateTeam();
  const team = isPending ? { ...savedTeam, ...variables } : savedTeam;

  if (team.role !== "admin") {
    return (
      <Screen title="Team settings" subtitle={team.name}>
        <NotAllowedState message="Only admins can change the team's settings." />
      </Screen>
    );
  }
  return (
    <Screen title="Team settings" subtitle={team.name} contentClassName="gap-4">
      <ListGroup>
        <RenameRow
          label="Team name"
          name={team.name}
          nameSchema={createTeamSchema.shape.name}
          onSave={(name) => updateTeam(team.id, { name })}
        />
        <ListRow
          icon={Globe}
          title="Time zone"
          value={formatTimeZone(team.timezone)}
          onPress={() => navigation.navigate("TimeZone")}
        />
        <SwitchRow
          icon={ShieldCheck}
          label="Require approval"
          description="An admin approves each swap, cover and open shift"
          value={team.requireApproval}
          onChange={(requireApproval) => mutate({ requireApproval })}
        />
      </ListGroup>
      <SelectField
        label="Week starts on"
        options={WEEKDAY_OPTIONS}
        value={team.weekStartsOn}
        onChange={(weekStartsOn) => mutate({ weekStartsOn })}
      />
      <SelectField
        label="Warn of short rest"
        hint="The time between one day's work and the next."
        options={buildHourOptions(REST_HOUR_PRESETS, team.minRestHours, "Under")}
        value={team.minRestHours}
        onChange={(minRestHours) => mutate({ minRestHours })}
      />
      <SelectField
        label="Warn of long weeks"
        hint="Warnings never stop you from saving a shift."
        options={buildHourOptions(WEEKLY_HOUR_PRESETS, team.maxWeeklyHours, "Over")}
        value={team.maxWeeklyHours}
        onChange={(maxWeeklyHours) => mutate({ maxWeeklyHours })}
      />
    </Screen>
  );
}
