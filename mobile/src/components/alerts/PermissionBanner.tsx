import BellOff from "lucide-react-native/icons/bell-off";
import { Linking, Platform } from "react-native";
import { Banner, Button } from "@/components/ui";
import {
  requestNotificationPermission,
  useNotificationPermission,
} from "@/lib/notifications/permission";

const isBrowser = Platform.OS === "web";

const MESSAGES = {
  requestable: "Turn on notifications to be reminded before a shift, and to hear when one changes.",
  denied: isBrowser
    ? "Notifications are blocked for this site. Allow them in your browser's site settings."
    : "Notifications are turned off for Rotapin in your phone's settings.",
  unsupported:
    "This browser can't show notifications. Use the Rotapin app on your phone for those.",
};

/** Renders nothing while notifications are allowed. */
export function PermissionBanner() {
  const permission = useNotificationPermission();
  if (!permission || permission === "granted") return null;
  return (
    <Banner
      tone={permission === "requestable" ? "primary" : "warning"}
      icon={BellOff}
      title="Reminders won't arrive"
      message={MESSAGES[permission]}
    >
      {permission === "requestable" && (
        <Button label="Turn on notifications" onPress={requestNotificationPermission} />
      )}
      {permission === "denied" && !isBrowser && (
        <Button
          variant="outline"
          label="Open phone settings"
          onPress={() => Linking.openSettings()}
        />
      )}
    </Banner>
  );
}
