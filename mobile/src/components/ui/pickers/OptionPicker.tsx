import { Platform, View } from "react-native";
import { useColors } from "@/theme/colors";
import { OptionList } from "./OptionList";
import type { OptionPickerProps } from "./types";

/** Android hides a fully transparent view from screen readers. */
const OVERLAY_OPACITY = Platform.OS === "android" ? 0.01 : 0;

/** Lays the platform's own picker invisibly over the trigger, so that a press opens its menu. */
export function OptionPicker<Value>({ children, ...listProps }: OptionPickerProps<Value>) {
  const colors = useColors();
  return (
    <View className="rounded-2xl web:outline-2 web:outline-primary web:focus-within:outline">
      <View aria-hidden>{children}</View>
      <OptionList
        {...listProps}
        style={{
          position: "absolute",
          width: "100%",
          height: "100%",
          opacity: OVERLAY_OPACITY,
          cursor: "pointer",
          color: colors.ink,
          backgroundColor: colors.surface,
        }}
      />
    </View>
  );
}
