import type { SheetSource } from "@rotapin/core/schemas/imports";
import { View } from "react-native";
import { AuthenticatedImage, Text } from "@/components/ui";
import { getCropPath } from "@/lib/imports/page-paths";
import { useReview } from "./review-context";

const VARIANTS = {
  small: { margin: 0.2, size: { width: 96, height: 44 } },
  // The editor has room for the text's surroundings, such as a handwritten correction.
  large: { margin: 1.5, size: { width: "100%", height: 96 } },
} as const;

interface CellCropProps {
  source: Partial<SheetSource>;
  variant?: keyof typeof VARIANTS;
}

/** A cell as it is on the sheet: cut from the photo, or as the text of a spreadsheet. */
export function CellCrop({
  source: { region, rawText, cellReference },
  variant = "small",
}: CellCropProps) {
  const { job } = useReview();
  const { margin, size } = VARIANTS[variant];

  if (region) {
    const path = getCropPath(job.id, region, margin);
    return (
      <View className="overflow-hidden rounded-lg border border-line-strong bg-subtle">
        <AuthenticatedImage
          path={path}
          recyclingKey={path}
          label={`The cell on the sheet: ${rawText}`}
          contentFit="contain"
          style={size}
        />
      </View>
    );
  }
  if (!rawText) return null;
  return (
    <View
      className="min-h-11 items-center justify-center rounded-lg border border-line-strong bg-surface p-1"
      style={{ width: size.width }}
    >
      <Text
        variant="caption"
        color="ink"
        weight="semibold"
        numberOfLines={2}
        className="text-center"
      >
        {rawText}
      </Text>
      <Text variant="small" numberOfLines={1} ellipsizeMode="head">
        {cellReference && `Cell ${cellReference}`}
      </Text>
    </View>
  );
}
