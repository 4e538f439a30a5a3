import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { AlertBell } from "@/components/alerts/AlertBell";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { RequestList } from "@/components/swaps/RequestList";
import { IconButton, QueryState, Screen, SegmentedTabs } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useRequests } from "@/lib/queries/swaps";
import { needsApproval, type SwapsTab } from "@/lib/swaps/lists";
import { useRootNavigation } from "@/navigation/stack";
import type { TabParamList } from "@/navigation/types";

export function SwapsScreen({ route, navigation }: BottomTabScreenProps<TabParamList, "Swaps">) {
  const rootNavigation = useRootNavigation();
  const team = useCurrentTeam();
  const actor = useCurrentActor();
  const requestsQuery = useRequests();

  const tabs: { value: SwapsTab; label: string; badgeCount?: number }[] = [
    { value: "open", label: "Open" },
    { value: "mine", label: "Mine" },
  ];
  if (actor.role === "admin") {
    const badgeCount = requestsQuery.data?.filter((request) =>
      needsApproval(request, actor),
    ).length;
    tabs.push({ value: "approval", label: "Needs approval", badgeCount });
  }
  // The parameter can come from a link, or from an alert that was sent before a demotion.
  const selectedTab = tabs.find(({ value }) => value === route.params?.tab)?.value ?? "open";

  return (
    <Screen
      title="Swaps and covers"
      subtitle={team.name}
      left={
        <IconButton
          variant="header"
          icon={Plus}
          label="New request"
          onPress={() => rootNavigation.navigate("NewRequest")}
        />
      }
      right={<AlertBell />}
      scroll={false}
    >
      <View className="gap-3 px-4 pb-3 pt-4">
        <OfflineBanner query={requestsQuery} />
        <SegmentedTabs
          tabs={tabs}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </View>
      <QueryState query={requestsQuery}>
        {(requests) => <RequestList key={selectedTab} requests={requests} tab={selectedTab} />}
      </QueryState>
    </Screen>
  );
}
