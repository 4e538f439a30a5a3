import type { Comparison, ImportRow } from "@rotapin/core/schemas/imports";
import type { WallInterval } from "@rotapin/core/time/zones";
import { View } from "react-native";
import { Button, Card, Text } from "@/components/ui";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { getUnchangedPerson } from "@/lib/imports/row-person";
import { getRowQuestion } from "@/lib/imports/row-question";
import { CellCrop } from "./CellCrop";
import { ComparisonNotes } from "./ComparisonNotes";
import { useReview } from "./review-context";
import { ConfidenceBadge, EditRowButton, RowSummary } from "./RowSummary";

function AnswerButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Button
      variant="outline"
      label={label}
      onPress={onPress}
      className="min-w-[54px] border-warning-line px-2.5"
    />
  );
}

interface UncertainRowCardProps {
  row: ImportRow;
  /** Undefined for a row without an end. */
  comparison: Comparison | undefined;
}

export function UncertainRowCard({ row, comparison }: UncertainRowCardProps) {
  const { review, applyEdit, openSheet } = useReview();
  const { uses24HourClock } = useTimeDisplay();
  if (!row.uncertainty) return null;
  const { prompt, answers } = getRowQuestion(row, row.uncertainty, uses24HourClock);

  function confirmTimes(times: WallInterval) {
    const values = { ...getUnchangedPerson(row, review.names), ...times, roleLabel: row.roleLabel };
    applyEdit({ type: "saveRow", rowId: row.id, values });
  }

  return (
    <Card tone="warning" testID="uncertain-row" className="mb-2 pb-2.5 pt-2">
      <RowSummary values={row}>
        <ConfidenceBadge row={row} />
        <EditRowButton row={row} />
      </RowSummary>
      {comparison && <ComparisonNotes comparison={comparison} row={row} />}
      <View className="mt-1.5 flex-row flex-wrap items-center gap-2">
        <CellCrop source={row} />
        <Text variant="strong" color="warning" className="min-w-20 flex-1">
          {prompt}
        </Text>
        <View className="ml-auto max-w-full flex-row flex-wrap justify-end gap-1.5">
          {answers.map(({ label, times }, index) => (
            <AnswerButton key={index} label={label} onPress={() => confirmTimes(times)} />
          ))}
          {answers.length === 0 && (
            <AnswerButton label="Set end time" onPress={() => openSheet({ type: "row", row })} />
          )}
          {row.uncertainty.reason === "struckOut" && (
            <AnswerButton
              label="Leave out"
              onPress={() => applyEdit({ type: "setRowDeleted", rowId: row.id, isDeleted: true })}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
