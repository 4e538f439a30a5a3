import Bell from "lucide-react-native/icons/bell";
import { IconButton } from "@/components/ui";
import { listUnreadIds, useAlerts } from "@/lib/queries/alerts";
import { useRootNavigation } from "@/navigation/stack";

export function AlertBell() {
  const navigation = useRootNavigation();
  const unreadCount = listUnreadIds(useAlerts().data).length;
  return (
    <IconButton
      variant="header"
      icon={Bell}
      label={unreadCount > 0 ? `Alerts, ${unreadCount} new` : "Alerts"}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Alerts", undefined, { pop: true })}
    />
  );
}
