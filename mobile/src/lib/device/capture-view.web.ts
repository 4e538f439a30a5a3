import type { RefObject } from "react";
import type { View } from "react-native";

/** Renders a view to a PNG data URI. The renderer is large, so it loads on first use. */
export async function captureView(viewRef: RefObject<View | null>): Promise<string> {
  const { captureRef } = await import("react-native-view-shot");
  return captureRef(viewRef, { format: "png", result: "data-uri" });
}
