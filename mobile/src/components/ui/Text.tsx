import { createContext, useContext } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { fontStyle } from "@/theme/font";
import type { ColorName } from "@/theme/tokens";

const VARIANT_CLASSES = {
  display: "text-2xl font-bold tracking-[-0.6px] text-ink",
  title: "text-xl font-bold tracking-[-0.4px] text-ink",
  heading: "text-lg font-bold tracking-[-0.3px] text-ink",
  strong: "text-base font-semibold text-ink",
  body: "text-base text-ink",
  caption: "text-sm text-muted",
  small: "text-xs text-muted",
  label: "text-xs font-bold uppercase tracking-[0.6px] text-muted",
};

const WEIGHT_CLASSES = {
  normal: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

interface TextProps extends NativeTextProps {
  /** Defaults to "body". Nested text without a variant inherits its parent's style. */
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  weight?: keyof typeof WEIGHT_CLASSES;
}

const IsNestedContext = createContext(false);

export function Text({ variant, color, weight, className, style, ...props }: TextProps) {
  const isNested = useContext(IsNestedContext);
  return (
    <IsNestedContext value={true}>
      <NativeText
        className={mergeClasses(
          (variant || !isNested) && VARIANT_CLASSES[variant ?? "body"],
          color && `text-${color}`,
          weight && WEIGHT_CLASSES[weight],
          className,
        )}
        style={[fontStyle, style]}
        {...props}
      />
    </IsNestedContext>
  );
}
