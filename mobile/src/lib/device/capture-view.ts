import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Renders a view to a temporary PNG file and returns its location. */
export function captureView(viewRef: RefObject<View | null>): Promise<string> {
  // On iOS the default strategy can return a blank image for a view larger than the screen.
  return captureRef(viewRef, { format: "png", useRenderInContext: true });
}
