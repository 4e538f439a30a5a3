import type { Comparison, ImportRow } from "@rotapin/core/schemas/imports";
import { Text } from "@/components/ui";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { describeComparison } from "@/lib/imports/describe-comparison";

export function ComparisonNotes({
  comparison,
  row,
}: {
  comparison: Comparison;
  row: ImportRow | undefined;
}) {
  const { uses24HourClock } = useTimeDisplay();
  return describeComparison(comparison, row, uses24HourClock).map((note, index) => (
    <Text key={index} variant="caption" color="accent" weight="medium">
      {note}
    </Text>
  ));
}
