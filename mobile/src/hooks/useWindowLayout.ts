import { useWindowDimensions } from "react-native";

const MAX_SHORT_HEIGHT = 700;
const MIN_WIDE_WIDTH = 1000;
const MIN_TAB_RAIL_WIDTH = 1200;

/** The layout decisions that depend on the window's size. */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  return {
    isShort: height <= MAX_SHORT_HEIGHT,
    isWide: width >= MIN_WIDE_WIDTH,
    hasTabRail: width >= MIN_TAB_RAIL_WIDTH,
  };
}
