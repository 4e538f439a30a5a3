import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gradient } from "./Gradient";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const MAX_FONT_SCALE = 1.2;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button with a chevron. */
  onTitlePress?: () => void;
  /** The look of the back button, which shows on pushed screens unless `left` is set. */
  backIcon?: "arrow" | "close";
  left?: ReactNode;
  right?: ReactNode;
}

function BackButton({ isClose }: { isClose: boolean }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(
    (state) => state.type === "stack" && state.routes[0]?.key !== route.key,
  );
  if (!isPushed) return null;
  return (
    <IconButton
      variant="header"
      icon={isClose ? X : ChevronLeft}
      label={isClose ? "Close" : "Back"}
      onPress={() => navigation.goBack()}
    />
  );
}

export function ScreenHeader({
  title,
  subtitle,
  onTitlePress,
  backIcon = "arrow",
  left = <BackButton isClose={backIcon === "close"} />,
  right,
  widthClassName,
}: ScreenHeaderProps & { widthClassName: string }) {
  const insets = useSafeAreaInsets();
  const titleBlock = (
    <>
      <View className="max-w-full flex-row items-center gap-1">
        <Text
          role="heading"
          variant="heading"
          color="on-primary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="shrink"
        >
          {title}
        </Text>
        {onTitlePress && <Icon icon={ChevronDown} color="on-primary" size={18} strokeWidth={2.5} />}
      </View>
      {!!subtitle && (
        <Text
          variant="caption"
          color="on-primary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    // The bottom padding lies under the rounded corners of the screen's sheet.
    <View role="banner" className="bg-gradient-start pb-6" style={{ paddingTop: insets.top }}>
      <Gradient />
      <View className={`min-h-16 flex-row items-center gap-1 px-2.5 py-2 ${widthClassName}`}>
        <View className="min-w-11 flex-row">{left}</View>
        {onTitlePress ? (
          <Pressable
            role="button"
            onPress={onTitlePress}
            className="min-h-11 flex-1 items-center justify-center active:opacity-70"
          >
            {titleBlock}
          </Pressable>
        ) : (
          <View className="flex-1 items-center">{titleBlock}</View>
        )}
        <View className="min-w-11 flex-row justify-end">{right}</View>
      </View>
    </View>
  );
}
