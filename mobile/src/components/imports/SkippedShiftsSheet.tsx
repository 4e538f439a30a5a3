import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatDateAndTimeRange } from "@rotapin/core/time/format";
import { Button, ListGroup, ListRow, Sheet } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { getAssigneeLabel } from "@/lib/format";

/** Lists the shifts that an undo left alone. It is open while `shifts` is not empty. */
export function SkippedShiftsSheet({ shifts, onClose }: { shifts: Shift[]; onClose: () => void }) {
  const user = useCurrentUser();
  const display = useTimeDisplay();
  return (
    <Sheet
      isOpen={shifts.length > 0}
      onClose={onClose}
      title="Publish undone"
      subtitle="These shifts changed after publishing, so they stay as they are."
      footer={<Button size="large" label="Got it" onPress={onClose} />}
    >
      <ListGroup>
        {shifts.map((shift) => (
          <ListRow
            key={shift.id}
            title={getAssigneeLabel(shift, user.id)}
            subtitle={formatDateAndTimeRange(shift, display)}
            value={shift.deletedAt ? "Deleted" : undefined}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
