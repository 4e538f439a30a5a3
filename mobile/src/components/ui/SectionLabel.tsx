import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Text } from "./Text";

interface SectionLabelProps {
  title: string;
  /** Secondary text at the end of the line. */
  detail?: string;
  className?: string;
}

export function SectionLabel({ title, detail, className }: SectionLabelProps) {
  return (
    <View className={mergeClasses("flex-row items-center justify-between gap-3 px-0.5", className)}>
      <Text role="heading" aria-level={2} variant="label" className="shrink">
        {title}
      </Text>
      {!!detail && <Text variant="caption">{detail}</Text>}
    </View>
  );
}
