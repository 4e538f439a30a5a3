import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

/** A status pill. For a pill that can be pressed, use `Chip`. */
export function Badge({ label, tone = "neutral", icon, className }: BadgeProps) {
  const { color, fillClass } = TONES[tone];
  return (
    <View
      className={mergeClasses(
        "max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1",
        fillClass,
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={13} strokeWidth={2.4} />}
      <Text variant="small" color={color} weight="bold" numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
