import { ActivityIndicator, View } from "react-native";
import { Text } from "@/components/ui";
import { useColors } from "@/theme/colors";
import { SheetIllustration } from "./SheetIllustration";

function ProgressBar({ percent }: { percent: number }) {
  return (
    <View
      role="progressbar"
      aria-label="Upload progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-56 overflow-hidden rounded-full bg-primary-soft"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}

/** Shows the upload while `uploadFraction` is set, and otherwise the wait for the reader. */
export function ImportProgress({ uploadFraction }: { uploadFraction?: number }) {
  const colors = useColors();
  const percent = uploadFraction === undefined ? null : Math.round(uploadFraction * 100);
  return (
    <View className="max-w-[300px] grow items-center justify-center gap-1.5 self-center pb-16">
      <SheetIllustration />
      <Text role="status" variant="title" className="mt-3 text-center">
        {percent === null ? "Reading the schedule…" : "Uploading…"}
      </Text>
      <View className="h-8 justify-center">
        {percent === null ? (
          <ActivityIndicator aria-label="Reading" color={colors.accent} />
        ) : (
          <ProgressBar percent={percent} />
        )}
      </View>
      <Text color="muted" className="text-center">
        {percent === null ? "This usually takes a few seconds." : `${percent}%`}
      </Text>
    </View>
  );
}
