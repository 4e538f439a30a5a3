import { View } from "react-native";
import { AlertList } from "@/components/alerts/AlertList";
import { PermissionBanner } from "@/components/alerts/PermissionBanner";
import { UnconfirmedChangesRow } from "@/components/alerts/UnconfirmedChangesRow";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { ListGroup, QueryState, Screen, SectionLabel } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useInboxAlerts } from "@/lib/queries/alerts";

export function AlertsScreen() {
  const team = useCurrentTeam();
  const query = useInboxAlerts();

  const header = (
    <View className="gap-3 px-4 pb-2 pt-4">
      <OfflineBanner query={query} />
      <PermissionBanner />
      {team.role === "admin" && (
        <ListGroup>
          <UnconfirmedChangesRow />
        </ListGroup>
      )}
      {!!query.data?.length && <SectionLabel title="Latest" />}
    </View>
  );

  return (
    <Screen title="Alerts" scroll={false}>
      <QueryState query={query}>
        {(alerts) => <AlertList alerts={alerts} header={header} />}
      </QueryState>
    </Screen>
  );
}
