import { canManageShift } from "@rotapin/core/shifts/rules";
import { formatDateAndTimeRange } from "@rotapin/core/time/format";
import { View } from "react-native";
import { DifferenceList } from "@/components/shifts/DifferenceList";
import { TeamScope } from "@/components/teams/TeamScope";
import { Banner, Button } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { useDeleteShift } from "@/hooks/useDeleteShift";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { hasErrorStatus } from "@/lib/api/errors";
import { getAssigneeName, joinDetails } from "@/lib/format";
import { applyEdit, type QueuedEdit } from "@/lib/offline/queued-edit";
import { editQueue, useQueuedEdits } from "@/lib/offline/shift-edits";
import { useShift } from "@/lib/queries/shifts";
import { listDifferences } from "@/lib/shifts/differences";
import { useRootNavigation } from "@/navigation/stack";

const OUTCOMES = {
  create: "Your new shift wasn't added.",
  update: "Your edit wasn't saved.",
  delete: "You tried to delete it.",
};

function RefusedEditCard({ edit }: { edit: QueuedEdit }) {
  const navigation = useRootNavigation();
  const display = useTimeDisplay();
  const actor = useCurrentActor();
  const deleteShift = useDeleteShift();
  const { data: current, error } = useShift(edit.kind === "create" ? undefined : edit.shift.id);
  const isDeleted = !!current?.deletedAt;
  const isOnServer = edit.kind !== "create" && !isDeleted && !hasErrorStatus(error, 404);
  const differences = current ? listDifferences(current, applyEdit(current, edit), display) : [];
  const isAllowed = !current || canManageShift(actor, current);

  const shift = current ?? edit.shift;
  const summary = joinDetails(
    formatDateAndTimeRange(shift, display),
    getAssigneeName(shift),
    isDeleted && "Now deleted",
  );

  const discardEdit = () => void editQueue.remove(edit.id);
  // Without a shift id, the editor adds the edit's values as a new shift.
  const openEditor = () =>
    navigation.navigate("ShiftEditor", {
      editId: edit.id,
      shiftId: isOnServer ? edit.shift.id : undefined,
    });

  return (
    <Banner
      testID="refused-edit"
      tone="danger"
      title={edit.refusal?.message}
      message={`${summary}\n${OUTCOMES[edit.kind]}`}
    >
      {differences.length > 0 && <DifferenceList isProposed differences={differences} />}
      <View className="flex-row gap-2">
        <Button variant="outline" label="Discard" onPress={discardEdit} className="flex-1" />
        {isAllowed && edit.kind !== "delete" && (
          <Button label="Apply again" onPress={openEditor} className="flex-1" />
        )}
        {isAllowed && edit.kind === "delete" && current && !isDeleted && (
          <Button
            variant="danger"
            label="Delete anyway"
            onPress={() => deleteShift(current, discardEdit)}
            className="flex-1"
          />
        )}
      </View>
    </Banner>
  );
}

/** The edits that the server refused, for the user to redo or discard: all, or one shift's. */
export function RefusedEdits({ shiftId }: { shiftId?: string }) {
  return useQueuedEdits()
    .filter((edit) => edit.refusal !== null && (!shiftId || edit.shift.id === shiftId))
    .map((edit) => (
      <TeamScope key={edit.id} teamId={edit.shift.teamId}>
        <RefusedEditCard edit={edit} />
      </TeamScope>
    ));
}
