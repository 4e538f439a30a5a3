import type { ReactNode } from "react";
import { Text } from "react-native";
import { fontStyle } from "@/theme/font";
import { colors } from "@/theme/tokens";

interface ImageTextProps {
  size: number;
  color?: string;
  isBold?: boolean;
  children: ReactNode;
}

/** Text in a shared image, which looks the same whatever the sender's theme and text size. */
export function ImageText({ size, color = colors.light.ink, isBold, children }: ImageTextProps) {
  const fontWeight = isBold ? "700" : "400";
  const lineHeight = Math.round(size * 1.35);
  return (
    <Text
      allowFontScaling={false}
      style={[fontStyle, { color, fontSize: size, fontWeight, lineHeight, letterSpacing: 0 }]}
    >
      {children}
    </Text>
  );
}
