import { useIsFocused } from "@react-navigation/native";
import type { Alert } from "@rotapin/core/schemas/alerts";
import Bell from "lucide-react-native/icons/bell";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { EmptyState, VirtualList } from "@/components/ui";
import { useAppState } from "@/hooks/useAppState";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useNow } from "@/hooks/useNow";
import { listUnreadIds, markAlerts } from "@/lib/queries/alerts";
import { useTeams } from "@/lib/queries/teams";
import { AlertCard } from "./AlertCard";

/** Marks `alerts` as read while it is on screen. They keep their "New" badge until it closes. */
export function AlertList({ alerts, header }: { alerts: Alert[]; header: ReactElement }) {
  const isFocused = useIsFocused();
  const isForeground = useAppState() === "active";
  const now = useNow();
  const paddingBottom = useBottomInset();
  const hasSeveralTeams = (useTeams().data?.length ?? 0) > 1;
  const [initiallyReadIds] = useState(
    () => new Set(alerts.filter(({ readAt }) => readAt !== null).map(({ id }) => id)),
  );

  useEffect(() => {
    if (isFocused && isForeground) void markAlerts("read", listUnreadIds(alerts));
  }, [alerts, isFocused, isForeground]);

  return (
    <VirtualList
      data={alerts}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={Bell}
          title="No alerts"
          message="When one of your shifts changes, or someone needs your answer, you'll see it here."
        />
      }
      renderItem={({ item }) => (
        <View className="px-4 pb-2.5">
          <AlertCard
            alert={item}
            isNew={!initiallyReadIds.has(item.id)}
            showTeamName={hasSeveralTeams}
            now={now}
          />
        </View>
      )}
    />
  );
}
