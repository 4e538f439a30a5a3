import type { Shift } from "@rotapin/core/schemas/shifts";
import { useState } from "react";
import { ShiftForm } from "@/components/shifts/editor/ShiftForm";
import { TeamScope } from "@/components/teams/TeamScope";
import { ErrorState, LoadingState, Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useToday } from "@/hooks/useNow";
import { applyEdit, type QueuedEdit } from "@/lib/offline/queued-edit";
import { useQueuedEdits } from "@/lib/offline/shift-edits";
import { useShift } from "@/lib/queries/shifts";
import { parseDateParam } from "@/lib/schedule/days";
import { toFormValues, type ShiftFormValues } from "@/lib/shifts/shift-form";
import type { RootScreenProps, ShiftEditorParams } from "@/navigation/types";

const NEW_SHIFT_VALUES = { start: "09:00", end: "17:00", roleLabel: "", notes: "" };

interface ShiftEditorProps {
  params: ShiftEditorParams;
  shift: Shift | undefined;
  refusedEdit: QueuedEdit | undefined;
}

function ShiftEditor({ params, shift, refusedEdit }: ShiftEditorProps) {
  const team = useCurrentTeam();
  const user = useCurrentUser();
  const today = useToday();

  function getDefaultValues(): ShiftFormValues {
    const source = refusedEdit ? applyEdit(shift ?? refusedEdit.shift, refusedEdit) : shift;
    if (source) return toFormValues(source, team.timezone);
    const assigneeId = team.role === "admin" ? (params.assigneeId ?? user.id) : user.id;
    return {
      ...NEW_SHIFT_VALUES,
      date: parseDateParam(params.date, today),
      assigneeId: assigneeId || null,
    };
  }

  return (
    <ShiftForm shift={shift} defaultValues={getDefaultValues()} replacedEditId={params.editId} />
  );
}

export function ShiftEditorScreen({ route: { params = {} } }: RootScreenProps<"ShiftEditor">) {
  const { data: cachedShift, error, refetch } = useShift(params.shiftId);
  // A time zone change empties the cache, which must not unmount the form and its unsaved text.
  const [loadedShift, setLoadedShift] = useState(cachedShift);
  if (cachedShift && cachedShift.id !== loadedShift?.id) setLoadedShift(cachedShift);
  const shift = loadedShift?.id === params.shiftId ? loadedShift : undefined;
  const refusedEdit = useQueuedEdits().find((edit) => edit.id === params.editId);
  const currentTeam = useCurrentTeam();
  // A notification can select another team while the editor is open below its screen.
  const [initialTeamId] = useState(refusedEdit?.shift.teamId ?? currentTeam.id);

  const placeholder = (
    <Screen title="Edit shift" backIcon="close">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
  if (params.shiftId && !shift) return placeholder;

  return (
    <TeamScope teamId={shift?.teamId ?? initialTeamId} fallback={placeholder}>
      <ShiftEditor key={params.shiftId} params={params} shift={shift} refusedEdit={refusedEdit} />
    </TeamScope>
  );
}
