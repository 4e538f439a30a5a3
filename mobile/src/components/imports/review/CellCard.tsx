import type { ImportCell } from "@rotapin/core/schemas/imports";
import { formatDate } from "@rotapin/core/time/format";
import { Button, Card, ListRow } from "@/components/ui";
import { joinDetails } from "@/lib/format";
import { formatPersonName } from "@/lib/imports/format";
import { QuestionCard } from "../QuestionCard";
import { CellCrop } from "./CellCrop";
import { useReview } from "./review-context";

/** A cell that publishes no shift: one that was not read, or one that the admin left out. */
export function CellCard({ cell, isDeleted }: { cell: ImportCell; isDeleted: boolean }) {
  const { applyEdit, openSheet } = useReview();
  const title = formatPersonName(cell.name);
  const date = cell.date ? formatDate(cell.date) : "Day unknown";
  const crop = <CellCrop source={cell} />;
  const toggleDeleted = () =>
    applyEdit({ type: "setRowDeleted", rowId: cell.id, isDeleted: !isDeleted });

  if (isDeleted) {
    return (
      <Card className="mb-2 p-0">
        <ListRow
          leading={crop}
          title={title}
          subtitle={date}
          accessory={<Button variant="outline" label="Put back" onPress={toggleDeleted} />}
        />
      </Card>
    );
  }
  const reason = cell.unreadKind === "struckOut" ? "Crossed out" : "Is this a shift?";
  return (
    <QuestionCard leading={crop} title={title} detail={joinDetails(date, reason)} className="mb-2">
      <Button
        variant="soft"
        label="Enter times"
        onPress={() => openSheet({ type: "row", row: cell })}
        className="flex-1"
      />
      <Button variant="outline" label="Leave out" onPress={toggleDeleted} className="flex-1" />
    </QuestionCard>
  );
}
