import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowLayout } from "./useWindowLayout";

export const TAB_BAR_HEIGHT = 60;
const TAB_BAR_MARGIN = 12;

function useIsAboveTabBar(): boolean {
  const { hasTabRail } = useWindowLayout();
  return useContext(BottomTabBarHeightContext) !== undefined && !hasTabRail;
}

/** The distance between the floating tab bar and the bottom of the window. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);
}

/** The height at the bottom of this screen that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return useIsAboveTabBar() ? tabBarOffset + TAB_BAR_HEIGHT : bottom;
}
