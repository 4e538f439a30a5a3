import { Switch, View } from "react-native";
import { useColors } from "@/theme/colors";

/** Shows a switch's state. The enclosing `SwitchRow` handles presses and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={isOn}
        trackColor={{ false: colors.control, true: colors.primary }}
        ios_backgroundColor={colors.control}
        thumbColor={colors["on-primary"]}
      />
    </View>
  );
}
