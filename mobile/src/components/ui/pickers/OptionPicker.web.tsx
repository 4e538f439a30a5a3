import { View } from "react-native";
import { useColors } from "@/theme/colors";
import { OptionList } from "./OptionList";
import type { OptionPickerProps } from "./types";

/** Lays a transparent <select> over the trigger, so that the browser supplies the menu. */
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
          opacity: 0,
          cursor: "pointer",
          color: colors.ink,
          backgroundColor: colors.surface,
        }}
      />
    </View>
  );
}
