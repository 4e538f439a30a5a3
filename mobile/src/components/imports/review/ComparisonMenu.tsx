import type { Comparison, ImportRow, Resolution } from "@rotapin/core/schemas/imports";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import ScanText from "lucide-react-native/icons/scan-text";
import Smartphone from "lucide-react-native/icons/smartphone";
import { ActionSheet, type SheetAction } from "@/components/ui";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { joinDetails } from "@/lib/format";
import { formatRowTimes } from "@/lib/imports/format";
import { useReview } from "./review-context";
import { getRowLabel, type ShiftValues } from "./RowSummary";

interface MenuTarget {
  row: ImportRow;
  comparison: Comparison;
}

/** Chooses between a row and the stored shift that it differs from. */
export function ComparisonMenu({
  target,
  onClose,
}: {
  target: MenuTarget | null;
  onClose: () => void;
}) {
  const { applyEdit, openSheet } = useReview();
  const { uses24HourClock } = useTimeDisplay();
  const describeValues = (values: ShiftValues) =>
    `${getRowLabel(values)}\n${joinDetails(formatRowTimes(values, uses24HourClock), values.roleLabel)}`;

  function listActions({ row, comparison }: MenuTarget): SheetAction[] {
    const { shift, outcome, keepsAppEdit, canKeepBoth } = comparison;
    if (!shift) return [];
    const resolveShift = (resolution: Resolution) =>
      applyEdit({ type: "resolveShift", shiftId: shift.id, version: shift.version, resolution });
    const keepBothAction = {
      icon: Copy,
      label: "Keep both",
      description: "They are two different shifts",
      onPress: () => resolveShift("both"),
    };
    return [
      {
        icon: ScanText,
        label: "Use the sheet",
        description: describeValues(row),
        isCurrent: outcome === "changed" && !keepsAppEdit,
        onPress: () => resolveShift("sheet"),
      },
      {
        icon: Smartphone,
        label: "Keep what's in the app",
        description: shift.isDeleted ? "Deleted" : describeValues(shift),
        isCurrent: outcome === "kept",
        onPress: () => resolveShift("app"),
      },
      ...(canKeepBoth ? [keepBothAction] : []),
      { icon: Pencil, label: "Edit shift", onPress: () => openSheet({ type: "row", row }) },
    ];
  }

  return (
    <ActionSheet
      isOpen={target !== null}
      onClose={onClose}
      title="Which is right?"
      actions={target ? listActions(target) : []}
    />
  );
}
