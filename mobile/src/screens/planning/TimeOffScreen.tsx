import type { TimeOff } from "@rotapin/core/schemas/planning";
import Plus from "lucide-react-native/icons/plus";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { TimeOffCard } from "@/components/planning/time-off/TimeOffCard";
import { Button, EmptyState, QueryState, Screen, SectionLabel, VirtualList } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useToday } from "@/hooks/useNow";
import { getMonthStart } from "@/lib/planning/months";
import { buildTimeOffRows } from "@/lib/planning/time-off-sections";
import { useTimeOff } from "@/lib/queries/time-off";
import type { RootScreenProps } from "@/navigation/types";

function renderRow({ item }: { item: { heading: string | null; timeOff: TimeOff } }) {
  return (
    <View className="gap-2 px-4 pb-2">
      {!!item.heading && <SectionLabel title={item.heading} className="pt-2" />}
      <TimeOffCard timeOff={item.timeOff} />
    </View>
  );
}

export function TimeOffScreen({ navigation }: RootScreenProps<"TimeOff">) {
  const team = useCurrentTeam();
  const viewer = useCurrentActor();
  const today = useToday();
  const query = useTimeOff(getMonthStart(today, -1));
  const isAdmin = team.role === "admin";

  const emptyState = (
    <EmptyState
      icon={TreePalm}
      title="No time off planned"
      message={
        isAdmin
          ? "Your team's requests arrive here. Approved days show on the schedule."
          : "Ask for the days you can't work. You'll get an alert when an admin decides."
      }
    />
  );

  return (
    <Screen
      scroll={false}
      title="Time off"
      subtitle={team.name}
      footer={
        <Button
          size="large"
          icon={Plus}
          label={isAdmin ? "Add time off" : "Request time off"}
          onPress={() => navigation.navigate("NewTimeOff")}
        />
      }
    >
      <VirtualList
        data={buildTimeOffRows(query.data ?? [], viewer, today)}
        renderItem={renderRow}
        keyExtractor={({ timeOff }) => timeOff.id}
        ListHeaderComponent={
          <View className="px-4 pt-3">
            <OfflineBanner query={query} />
          </View>
        }
        ListEmptyComponent={<QueryState query={query}>{() => emptyState}</QueryState>}
        tabIndex={0}
      />
    </Screen>
  );
}
