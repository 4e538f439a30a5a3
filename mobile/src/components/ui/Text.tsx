import { createContext, useContext, type ReactNode } from "react";
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { fontStyle } from "@/theme/font";
import { fontSizes, REM_PX, type ColorName } from "@/theme/tokens";

const VARIANTS = {
  display: { size: "2xl", className: "font-bold tracking-[-0.6px] text-ink" },
  title: { size: "xl", className: "font-bold tracking-[-0.4px] text-ink" },
  heading: { size: "lg", className: "font-bold tracking-[-0.3px] text-ink" },
  strong: { size: "base", className: "font-semibold text-ink" },
  body: { size: "base", className: "text-ink" },
  caption: { size: "sm", className: "text-muted" },
  small: { size: "xs", className: "text-muted" },
  label: { size: "xs", className: "font-bold uppercase tracking-[0.6px] text-muted" },
} as const;

const WEIGHT_CLASSES = {
  normal: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

const IS_WEB = Platform.OS === "web";

/** Makes text in a flex row measure as it does on a phone. */
const FLEX_CLASSES = IS_WEB ? "min-w-0 max-w-full shrink-0" : "";

interface TextProps extends NativeTextProps {
  /** Defaults to "body". Nested text without a variant inherits its parent's style. */
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: keyof typeof WEIGHT_CLASSES;
}

const IsNestedContext = createContext(false);

/** Prevents a line break between a time and its "AM" or "PM". */
function attachMeridiems(children: ReactNode): ReactNode {
  return typeof children === "string" ? children.replace(/(\d) (?=[AP]M)/g, "$1\u00a0") : children;
}

/** Implements `maxFontSizeMultiplier` in CSS, since react-native-web ignores the prop. */
function getScaleLimitStyle(size: keyof typeof fontSizes, maxScale?: number | null): object | null {
  if (!IS_WEB || !maxScale) return null;
  const [fontSize, lineHeight] = fontSizes[size].map(
    (pixels) => `min(${pixels / REM_PX}rem, ${pixels * maxScale}px)`,
  );
  return { fontSize, lineHeight };
}

export function Text({ variant, color, weight, className, style, children, ...props }: TextProps) {
  const isNested = useContext(IsNestedContext);
  const { size, className: variantClassName } = VARIANTS[variant ?? "body"];
  return (
    <IsNestedContext value={true}>
      <NativeText
        className={mergeClasses(
          (variant || !isNested) && [FLEX_CLASSES, `text-${size}`, variantClassName],
          color && `text-${color}`,
          weight && WEIGHT_CLASSES[weight],
          className,
        )}
        style={[fontStyle, getScaleLimitStyle(size, props.maxFontSizeMultiplier), style]}
        {...props}
      >
        {attachMeridiems(children)}
      </NativeText>
    </IsNestedContext>
  );
}
