import { useState } from "react";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { InviteCard } from "@/components/share/InviteCard";
import { WeekSharing } from "@/components/share/WeekSharing";
import { QueryState, Screen, Section, SegmentedTabs } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useToday } from "@/hooks/useNow";
import { useScheduleWeek } from "@/hooks/useScheduleWeek";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatWeekRange } from "@/lib/format-time";
import { parseDateParam } from "@/lib/schedule/days";
import { useTeamStore } from "@/lib/state/team-store";
import type { RootScreenProps } from "@/navigation/types";

const SCOPE_TABS = [
  { value: "team", label: "Whole team" },
  { value: "mine", label: "My shifts" },
];

export function ShareScheduleScreen({ route }: RootScreenProps<"ShareSchedule">) {
  const team = useCurrentTeam();
  const user = useCurrentUser();
  const today = useToday();
  const display = useTimeDisplay();
  const { weekStart, query, days, ownDays } = useScheduleWeek(
    parseDateParam(route.params?.weekStart, today),
  );
  const [scope, setScope] = useState(useTeamStore.getState().isMineOnly ? "mine" : "team");

  const teamSummary = { teamName: team.name, personName: null, weekStart, days, display };
  const ownSummary = { ...teamSummary, personName: user.displayName, days: ownDays };

  return (
    <Screen title="Share schedule" subtitle={formatWeekRange(weekStart, today)}>
      <OfflineBanner query={query} />
      <SegmentedTabs tabs={SCOPE_TABS} value={scope} onChange={setScope} />
      <QueryState query={query}>
        {() => <WeekSharing summary={scope === "mine" ? ownSummary : teamSummary} />}
      </QueryState>
      <Section title="Invite your team">
        <InviteCard />
      </Section>
    </Screen>
  );
}
