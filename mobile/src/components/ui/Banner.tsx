import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  /** Secondary text at the end of the title's line. */
  detail?: string;
  message?: string;
  /** Content below the text, usually buttons. */
  children?: ReactNode;
  className?: string;
  testID?: string;
}

export function Banner({
  tone = "neutral",
  icon = DEFAULT_ICONS[tone],
  title,
  detail,
  message,
  children,
  className,
  testID,
}: BannerProps) {
  const { color } = TONES[tone];
  return (
    <Card
      tone={tone}
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      testID={testID}
      className={mergeClasses("gap-2.5 py-2.5", className)}
    >
      <View className="flex-row gap-2.5">
        <View className="pt-0.5">
          <Icon icon={icon} color={color} size={18} />
        </View>
        <View className="flex-1 justify-center gap-0.5">
          {!!title && (
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="strong" color={tone === "neutral" ? "ink" : color} className="shrink">
                {title}
              </Text>
              {!!detail && (
                <Text variant="caption" color={color} className="shrink">
                  {detail}
                </Text>
              )}
            </View>
          )}
          {!!message && (
            <Text variant={title ? "caption" : "body"} color={color}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}
