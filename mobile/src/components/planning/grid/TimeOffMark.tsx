import type { TimeOff } from "@rotapin/core/schemas/planning";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import type { ColorName } from "@/theme/tokens";

export function getTimeOffLabel({ status }: TimeOff): string {
  return status === "pending" ? "Off requested" : "Time off";
}

export function TimeOffMark({ timeOff, color }: { timeOff: TimeOff; color: ColorName }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon icon={TreePalm} color={color} size={13} />
      <Text variant="small" color={color} weight="semibold" className="shrink">
        {getTimeOffLabel(timeOff)}
      </Text>
    </View>
  );
}
