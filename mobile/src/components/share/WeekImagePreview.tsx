import { useState, type Ref } from "react";
import { View } from "react-native";
import type { WeekSummary } from "@/lib/share/week-summary";
import { getWeekImageWidth, WeekImage } from "./WeekImage";

const MAX_PREVIEW_HEIGHT = 300;
const OFFSCREEN_LEFT = -10_000;

interface WeekImagePreviewProps {
  summary: WeekSummary;
  /** Receives a full-size, off-screen copy of the image, which is the one to capture. */
  captureRef: Ref<View>;
}

export function WeekImagePreview({ summary, captureRef }: WeekImagePreviewProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const [imageHeight, setImageHeight] = useState(MAX_PREVIEW_HEIGHT);
  const imageWidth = getWeekImageWidth(summary);
  const scale = Math.min(availableWidth / imageWidth, MAX_PREVIEW_HEIGHT / imageHeight);

  return (
    <View
      role="img"
      aria-label="Preview of the week as an image"
      className="rounded-2xl bg-subtle p-3"
    >
      <View
        aria-hidden
        className="items-center"
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      >
        <View
          className="overflow-hidden rounded-lg"
          style={{ width: imageWidth * scale, height: imageHeight * scale }}
        >
          <View
            style={{
              position: "absolute",
              width: imageWidth,
              transform: [{ scale }],
              transformOrigin: "top left",
            }}
          >
            <WeekImage summary={summary} />
          </View>
        </View>
        <View
          ref={captureRef}
          collapsable={false}
          onLayout={({ nativeEvent }) => setImageHeight(nativeEvent.layout.height)}
          style={{ position: "absolute", top: 0, left: OFFSCREEN_LEFT, width: imageWidth }}
        >
          <WeekImage summary={summary} />
        </View>
      </View>
    </View>
  );
}
