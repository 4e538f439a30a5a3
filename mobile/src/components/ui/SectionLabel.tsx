import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Divider } from "./ListRow";
import { Text } from "./Text";

interface SectionLabelProps {
  title: string;
  /** Secondary text at the end of the line. */
  detail?: string;
  className?: string;
}

export function SectionLabel({ title, detail, className }: SectionLabelProps) {
  return (
    <View
      className={mergeClasses(
        "flex-row flex-wrap items-center justify-between gap-x-3 px-0.5",
        className,
      )}
    >
      <Text role="heading" aria-level={2} variant="label" className="shrink">
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" className="shrink">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function LabeledDivider({ title, className }: Omit<SectionLabelProps, "detail">) {
  return (
    <View className={mergeClasses("flex-row items-center gap-3", className)}>
      <Divider className="flex-1" />
      <Text role="heading" aria-level={2} variant="caption" weight="semibold">
        {title}
      </Text>
      <Divider className="flex-1" />
    </View>
  );
}

export function Section({ children, ...labelProps }: SectionLabelProps & { children: ReactNode }) {
  return (
    <View className="mt-1 gap-2">
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}
