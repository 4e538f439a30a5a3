import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { useColors } from "@/theme/colors";
import type { ColorName } from "@/theme/tokens";
import { TONES, type Tone } from "./tones";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. The control or text next to it carries the accessible name. */
export function Icon({ icon: Glyph, color = "muted", size = 20, strokeWidth = 2 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  className?: string;
}

export function IconCircle({ icon, tone = "primary", size = 36, className }: IconCircleProps) {
  return (
    <View
      className={mergeClasses(
        "items-center justify-center rounded-full",
        TONES[tone].fillClass,
        className,
      )}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={TONES[tone].color} size={Math.round(size / 2)} />
    </View>
  );
}
