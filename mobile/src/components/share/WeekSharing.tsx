import { useMutation } from "@tanstack/react-query";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import { useRef } from "react";
import { View } from "react-native";
import { Banner, Button, EmptySection } from "@/components/ui";
import { captureView } from "@/lib/device/capture-view";
import { shareLocalFile } from "@/lib/device/share-file";
import { SHARE_VERBS, shareText } from "@/lib/device/share-text";
import { formatSummaryText, listSummaryRows, type WeekSummary } from "@/lib/share/week-summary";
import { WeekImagePreview } from "./WeekImagePreview";

// Bounds the bitmap, which a phone allocates at up to three times the image's size.
const MAX_IMAGE_SHIFT_COUNT = 300;
const MAX_IMAGE_ROW_COUNT = 60;

export function WeekSharing({ summary }: { summary: WeekSummary }) {
  const imageRef = useRef<View>(null);
  const shiftCount = summary.days.reduce((count, day) => count + day.shifts.length, 0);
  const fitsInImage =
    shiftCount <= MAX_IMAGE_SHIFT_COUNT && listSummaryRows(summary).length <= MAX_IMAGE_ROW_COUNT;

  const imageSharing = useMutation({
    mutationFn: async () =>
      shareLocalFile(await captureView(imageRef), {
        fileName: `schedule-${summary.weekStart}.png`,
        mimeType: "image/png",
      }),
  });

  if (shiftCount === 0) return <EmptySection message="No shifts to share this week." />;
  return (
    <>
      {fitsInImage ? (
        <WeekImagePreview summary={summary} captureRef={imageRef} />
      ) : (
        <Banner
          message={`An image holds up to ${MAX_IMAGE_ROW_COUNT} people and ${MAX_IMAGE_SHIFT_COUNT} shifts. Share this week as text instead.`}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          icon={ImageIcon}
          label={`${SHARE_VERBS.file} image`}
          disabled={!fitsInImage}
          isLoading={imageSharing.isPending}
          onPress={() => imageSharing.mutate()}
        />
        <Button
          className="grow"
          variant="soft"
          icon={FileText}
          label={`${SHARE_VERBS.text} text`}
          onPress={() => shareText({ text: formatSummaryText(summary), itemName: "Schedule" })}
        />
      </View>
    </>
  );
}
