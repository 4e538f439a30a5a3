import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable, View, type PressableProps } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { useColors } from "@/theme/colors";
import { shadows, type ColorName } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { className: "border-primary bg-primary", color: "on-primary" },
  soft: { className: "border-primary-soft bg-primary-soft", color: "accent" },
  outline: { className: "border-line-strong bg-surface", color: "ink" },
  ghost: { className: "border-transparent", color: "accent" },
  danger: { className: "border-danger-solid bg-danger-solid", color: "on-primary" },
  dangerOutline: { className: "border-danger-line bg-surface", color: "danger" },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZE_CLASSES = { compact: "min-h-11 gap-1 px-2", regular: "min-h-11", large: "min-h-[52px]" };

/** Several compact buttons share a pinned footer, which must leave room for the content. */
const COMPACT_MAX_FONT_SCALE = 1.35;

interface ButtonProps extends Omit<PressableProps, "children" | "style"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /**
   * "large" is for a screen's main action.
   * "compact" is for a crowded row, and drops its icon on narrow phones.
   */
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { color, className: variantClassName } = VARIANTS[variant];
  const isLarge = size === "large";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClasses(
        "max-w-full flex-row items-center justify-center gap-1.5 rounded-2xl border px-3 py-2 active:opacity-70",
        SIZE_CLASSES[size],
        variantClassName,
        disabled && "opacity-50",
        className,
      )}
      style={isLarge && variant === "primary" && !disabled ? shadows.primary : undefined}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && (
        <View className={size === "compact" ? "hidden min-[380px]:flex" : undefined}>
          <Icon icon={icon} color={color} size={18} />
        </View>
      )}
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={size === "compact" ? COMPACT_MAX_FONT_SCALE : undefined}
        className={mergeClasses("shrink text-center", isLarge && "text-md")}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={18} />}
    </Pressable>
  );
}
