import type { LucideIcon } from "lucide-react-native";
import { type PressableProps } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TogglePressable } from "./TogglePressable";

interface ChipProps extends Omit<PressableProps, "children" | "style" | "role"> {
  label: string;
  isSelected: boolean;
  role?: "checkbox" | "radio" | "tab";
  icon?: LucideIcon;
  badgeCount?: number;
}

/** A selectable pill. */
export function Chip({
  label,
  isSelected,
  role = "checkbox",
  icon,
  badgeCount = 0,
  className,
  ...props
}: ChipProps) {
  const color = isSelected ? "on-primary" : "muted";
  return (
    <TogglePressable
      role={role}
      {...(role === "tab" ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
      className={mergeClasses(
        "min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1.5 active:opacity-70",
        isSelected ? "bg-primary" : "bg-subtle",
        props.disabled && "opacity-50",
        className,
      )}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="strong" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
      <CountBadge count={badgeCount} />
    </TogglePressable>
  );
}
