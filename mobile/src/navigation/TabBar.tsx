import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Pressable, View } from "react-native";
import { CountBadge, Text } from "@/components/ui";
import { TAB_BAR_HEIGHT, useTabBarOffset } from "@/hooks/useBottomInset";
import { mergeClasses } from "@/lib/class-names";
import { useColors } from "@/theme/colors";
import { shadows } from "@/theme/tokens";

const ICON_SIZE = 22;

function TabButtons({
  state,
  descriptors,
  navigation,
  isInRail = false,
}: BottomTabBarProps & { isInRail?: boolean }) {
  const colors = useColors();
  const inactiveColor = isInRail ? "on-primary" : "muted";

  return state.routes.map((route, index) => {
    const { tabBarIcon, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
    const isFocused = index === state.index;
    const color = isFocused ? "accent" : inactiveColor;

    function selectTab() {
      const event = navigation.emit({
        type: "tabPress",
        target: route.key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <Pressable
        key={route.key}
        role="tab"
        aria-label={tabBarBadge ? `${route.name}, ${tabBarBadge} new` : route.name}
        aria-selected={isFocused}
        onPress={selectTab}
        className={mergeClasses(
          "items-center justify-center gap-0.5 active:opacity-60",
          isInRail
            ? "h-[60px] w-[72px] rounded-2xl web:outline-on-primary"
            : "flex-1 rounded-[22px]",
          isInRail && (isFocused ? "bg-canvas" : "bg-gradient-start"),
        )}
      >
        <View aria-hidden>
          {tabBarIcon?.({ focused: isFocused, color: colors[color], size: ICON_SIZE })}
        </View>
        <Text
          variant="small"
          color={color}
          weight={isFocused ? "bold" : "medium"}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {route.name}
        </Text>
        <CountBadge
          count={Number(tabBarBadge)}
          className="absolute left-1/2 top-1 ml-1.5 border border-surface"
        />
      </Pressable>
    );
  });
}

export function TabBar(props: BottomTabBarProps) {
  const offset = useTabBarOffset();
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center px-3"
      style={{ paddingBottom: offset }}
    >
      {/* Hides the strip of content that would otherwise scroll past below the bar. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-canvas sm:hidden"
        style={{ height: offset + TAB_BAR_HEIGHT / 2 }}
      />
      <View
        role="tablist"
        className="w-full max-w-[480px] flex-row rounded-[22px] border border-line bg-surface"
        style={[shadows.floating, { height: TAB_BAR_HEIGHT }]}
      >
        <TabButtons {...props} />
      </View>
    </View>
  );
}

/** The tabs as a column beside the screen, where they cover none of a wide window's content. */
export function TabRail(props: BottomTabBarProps) {
  return (
    <View role="navigation" className="bg-gradient-start" style={{ paddingTop: props.insets.top }}>
      <View role="tablist" className="gap-2 px-2 pt-16">
        <TabButtons {...props} isInRail />
      </View>
    </View>
  );
}
