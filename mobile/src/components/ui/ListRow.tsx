import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, isValidElement, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Card } from "./Card";
import { Icon, IconCircle } from "./Icon";
import { Text } from "./Text";

const ROW_CLASSES = "min-h-12 flex-row items-center gap-3 px-3 py-2";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A badge or a control that, like `value`, wraps below the title in a narrow row. */
  accessory?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when `onPress` is set. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  accessory,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={18} />,
  isDestructive = false,
  disabled = false,
  className,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={isDestructive ? "danger" : "primary"} />}
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="max-w-full">
          <Text variant="strong" color={isDestructive ? "danger" : "ink"}>
            {title}
          </Text>
          {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        </View>
        {!!value && (
          <Text variant="caption" className="max-w-full">
            {value}
          </Text>
        )}
        {!!accessory && <View className="max-w-full">{accessory}</View>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} className={mergeClasses(ROW_CLASSES, className)}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID={testID}
      disabled={disabled}
      onPress={onPress}
      className={mergeClasses(
        ROW_CLASSES,
        "active:opacity-60",
        disabled && "opacity-50",
        className,
      )}
    >
      {content}
    </Pressable>
  );
}

/** A card that draws a divider between its direct children. */
export function ListGroup({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <Card className={mergeClasses("p-0", className)}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key}>
            {index > 0 && <Divider className="mx-3" />}
            {child}
          </View>
        ))}
    </Card>
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={mergeClasses("h-px bg-line", className)} />;
}
