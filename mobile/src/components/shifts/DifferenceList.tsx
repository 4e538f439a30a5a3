import ArrowRight from "lucide-react-native/icons/arrow-right";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import type { Difference } from "@/lib/shifts/differences";

interface DifferenceListProps {
  differences: Difference[];
  /** True for an edit that has not been applied, whose "before" values are still in force. */
  isProposed?: boolean;
}

export function DifferenceList({ differences, isProposed = false }: DifferenceListProps) {
  const [beforeLabel, afterLabel] = isProposed ? ["Now", "Your edit"] : ["Before", "After"];
  return (
    <View className="gap-0.5">
      <View className="flex-row gap-6">
        <Text variant="caption" className="flex-1">
          {beforeLabel}
        </Text>
        <Text variant="caption" className="flex-1">
          {afterLabel}
        </Text>
      </View>
      {differences.map(({ field, before, after }) => (
        <View key={field} className="flex-row gap-1">
          <Text
            color={isProposed ? "ink" : "muted"}
            className={`flex-1 tracking-[-0.3px] ${isProposed ? "font-semibold" : "line-through"}`}
          >
            {before}
          </Text>
          <View className="pt-[3px]">
            <Icon icon={ArrowRight} size={16} />
          </View>
          <Text weight={isProposed ? "normal" : "semibold"} className="flex-1 tracking-[-0.3px]">
            {after}
          </Text>
        </View>
      ))}
    </View>
  );
}
