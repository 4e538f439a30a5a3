import type { LucideIcon } from "lucide-react-native";
import { Pressable, type PressableProps } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import type { ColorName } from "@/theme/tokens";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";

const VARIANTS = {
  plain: { className: "", color: "muted" },
  header: { className: "", color: "on-primary" },
  soft: { className: "bg-primary-soft", color: "accent" },
  primary: { className: "bg-primary", color: "on-primary" },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps extends Omit<PressableProps, "children" | "style"> {
  icon: LucideIcon;
  /** The accessible name. Include `badgeCount` in it, since the badge itself is not announced. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color = VARIANTS[variant].color,
  badgeCount = 0,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        VARIANTS[variant].className,
        props.disabled && "opacity-50",
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={color} size={22} />
      <CountBadge
        count={badgeCount}
        className="absolute -right-0.5 -top-0.5 border border-on-primary"
      />
    </Pressable>
  );
}
