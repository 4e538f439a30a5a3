import { Button, ListGroup, ListRow, Sheet } from "@/components/ui";
import { formatCount, joinDetails } from "@/lib/format";
import { MemberPicker } from "../MemberPicker";
import { useReview } from "./review-context";

/** Every name on the sheet, so that any match can be changed. */
export function NamesSheet({ onClose }: { onClose: () => void }) {
  const { review, applyEdit } = useReview();
  // Beside printed names, the empty name holds the open shifts.
  const names = review.names.filter(({ rawName }) => rawName || review.names.length === 1);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Names on this sheet"
      subtitle="A choice applies to all of that name's shifts, now and next time."
      footer={<Button size="large" label="Done" onPress={onClose} />}
    >
      <ListGroup>
        {names.map(({ rawName, memberId, status, rowCount }) => (
          <ListRow
            key={rawName}
            title={rawName || "No name"}
            subtitle={joinDetails(
              formatCount(rowCount, "shift"),
              status === "suggested" && "Suggested",
            )}
            accessory={
              <MemberPicker
                printedName={rawName}
                memberId={status === "unknown" ? undefined : memberId}
                onChange={(chosenId) =>
                  applyEdit({ type: "mapNames", answers: [{ rawName, memberId: chosenId }] })
                }
              />
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
