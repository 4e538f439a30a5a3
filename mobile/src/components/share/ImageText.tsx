import type { ReactNode } from "react";
import { Text } from "react-native";
import { colors } from "@/theme/tokens";

interface ImageTextProps {
  size: number;
  color?: string;
  isBold?: boolean;
  children: ReactNode;
}

/**
 * Text in a shared image, independent of the sender's theme and text size. It uses the system font,
 * because the browser captures a copy of the document in which our web font is not loaded.
 */
export function ImageText({ size, color = colors.light.ink, isBold, children }: ImageTextProps) {
  const fontWeight = isBold ? "700" : "400";
  const lineHeight = Math.round(size * 1.35);
  return (
    <Text
      allowFontScaling={false}
      style={{ color, fontSize: size, fontWeight, lineHeight, letterSpacing: 0 }}
    >
      {children}
    </Text>
  );
}
