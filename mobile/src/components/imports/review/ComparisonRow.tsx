import type { Comparison, ImportRow, Resolution } from "@rotapin/core/schemas/imports";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { View } from "react-native";
import { Button, Divider, IconButton } from "@/components/ui";
import { mergeClasses } from "@/lib/class-names";
import type { ReviewItem } from "@/lib/imports/review-items";
import { ComparisonNotes } from "./ComparisonNotes";
import { useReview } from "./review-context";
import { ConfidenceBadge, EditRowButton, getRowLabel, RowSummary } from "./RowSummary";

function getReversal({ outcome, resolution }: Comparison): {
  label: string;
  resolution: Resolution | null;
} {
  if (outcome === "removed") return { label: "Keep", resolution: "app" };
  return resolution === "both"
    ? { label: "Undo", resolution: null }
    : { label: "Remove", resolution: "sheet" };
}

function RowControls({ comparison, row }: { comparison: Comparison; row: ImportRow | undefined }) {
  const { applyEdit, openSheet } = useReview();
  const { shift, outcome } = comparison;
  if (row) {
    return (
      <>
        <ConfidenceBadge row={row} />
        {outcome === "changed" || outcome === "kept" ? (
          <IconButton
            icon={Ellipsis}
            label={`Options for ${getRowLabel(row)}`}
            onPress={() => openSheet({ type: "comparison", row, comparison })}
            className="-mr-2.5"
          />
        ) : (
          <EditRowButton row={row} />
        )}
      </>
    );
  }
  if (!shift) return null;
  const { label, resolution } = getReversal(comparison);
  return (
    <Button
      variant="outline"
      label={label}
      aria-label={`${label} ${getRowLabel(shift)}`}
      onPress={() =>
        applyEdit({ type: "resolveShift", shiftId: shift.id, version: shift.version, resolution })
      }
    />
  );
}

/** One line of a section. Together, a section's lines form one bordered card. */
export function ComparisonRow({ item }: { item: ReviewItem & { type: "comparison" } }) {
  const { comparison, row, isFirst, isLast } = item;
  const values = comparison.result ?? row ?? comparison.shift;
  const isRemoved = comparison.outcome === "removed";
  if (!values) return null;
  return (
    <View
      testID={`${comparison.outcome}-row`}
      className={mergeClasses(
        "border-x px-3",
        isRemoved ? "border-danger-line bg-danger-soft" : "border-line bg-surface",
        isFirst && "rounded-t-2xl border-t",
        isLast && "mb-2 rounded-b-2xl border-b",
      )}
    >
      {!isFirst && <Divider className={isRemoved ? "bg-danger-line" : undefined} />}
      <View className="py-1.5">
        <RowSummary values={values}>
          <RowControls comparison={comparison} row={row} />
        </RowSummary>
        <ComparisonNotes comparison={comparison} row={row} />
      </View>
    </View>
  );
}
