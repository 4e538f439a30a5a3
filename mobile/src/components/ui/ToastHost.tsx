import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { useEffect, useId } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideToast, registerToastHost, useToastStore } from "@/lib/state/toast-store";
import { shadows } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TOAST_TONES = {
  success: { icon: CircleCheck, color: "success", durationMs: 3_000 },
  info: { icon: Info, color: "accent", durationMs: 4_000 },
  error: { icon: CircleAlert, color: "danger", durationMs: 6_000 },
} as const;

/** Renders the message of `showToast`. The root has one host, and each open sheet another. */
export function ToastHost() {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, color } = TOAST_TONES[toast.tone];
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-4 mt-2.5 items-center"
      style={{ top: insets.top }}
    >
      <View
        role="alert"
        testID="toast"
        className="min-h-11 max-w-full flex-row items-center gap-2.5 rounded-2xl border border-line bg-surface px-4 py-2.5"
        style={shadows.floating}
      >
        <Icon icon={icon} color={color} />
        <Text weight="medium" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
