import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Chip } from "./Chip";

interface SegmentedTabsProps<Value extends string> {
  tabs: { value: Value; label: string; icon?: LucideIcon; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value: selectedValue,
  onChange,
  className,
}: SegmentedTabsProps<Value>) {
  return (
    <View role="tablist" className={mergeClasses("flex-row flex-wrap gap-2", className)}>
      {tabs.map(({ value, ...tab }) => (
        <Chip
          key={value}
          role="tab"
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
          className="grow px-2.5"
          {...tab}
        />
      ))}
    </View>
  );
}
