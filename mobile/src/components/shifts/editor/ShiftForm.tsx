import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_NOTES_LENGTH } from "@rotapin/core/limits";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatDate, formatWallTime } from "@rotapin/core/time/format";
import type { Interval } from "@rotapin/core/time/intervals";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { ScheduleWarnings } from "@/components/planning/ScheduleWarnings";
import { Banner, Button, FormTextField, Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useSaveShift } from "@/hooks/useSaveShift";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { getErrorMessage } from "@/lib/api/errors";
import { createUuid } from "@/lib/device/uuid";
import {
  createShiftFormSchema,
  getEndDate,
  resolveFormInterval,
  wallIntervalSchema,
  type ShiftFormValues,
} from "@/lib/shifts/shift-form";
import { buildCreateEdit, buildUpdateEdit } from "@/lib/shifts/submit-edit";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { useRootNavigation } from "@/navigation/stack";
import { AssigneeField, useAssigneeNames } from "./AssigneeField";
import { RoleField } from "./RoleField";
import { ShiftTimeFields } from "./ShiftTimeFields";

interface ShiftFormProps {
  /** The shift to edit, or undefined to add one. */
  shift: Shift | undefined;
  defaultValues: ShiftFormValues;
  /** A refused edit that this save replaces. */
  replacedEditId: string | undefined;
}

function previewInterval(values: unknown, timeZone: string, original?: Interval): Interval | null {
  const wallInterval = wallIntervalSchema.safeParse(values).data;
  if (!wallInterval) return null;
  const { skippedTime, ...interval } = resolveFormInterval(wallInterval, timeZone, original);
  return skippedTime ? null : interval;
}

export function ShiftForm({ shift, defaultValues, replacedEditId }: ShiftFormProps) {
  const navigation = useRootNavigation();
  const team = useCurrentTeam();
  const display = useTimeDisplay();
  // The save is based on the version that filled the form, so a later change is a conflict.
  const [baseShift] = useState(shift);
  const [shiftId] = useState(() => shift?.id ?? createUuid());
  const assigneeNames = useAssigneeNames(baseShift);
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(createShiftFormSchema(display, baseShift)),
    defaultValues,
  });
  const draft = useWatch({ control });
  const interval = previewInterval(draft, team.timezone, baseShift);
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const save = useSaveShift(replacedEditId);

  function confirmFullDay(values: ShiftFormValues) {
    const time = formatWallTime(values.start, display.uses24HourClock);
    return requestConfirmation({
      title: "A 24-hour shift?",
      message: `It starts at ${time} on ${formatDate(values.date)} and ends at ${time} on ${formatDate(getEndDate(values))}.`,
      confirmLabel: "Yes, 24 hours",
      cancelLabel: "Change times",
    });
  }

  function openSavedShift() {
    disableDiscardGuard();
    if (baseShift) navigation.popTo("ShiftDetail", { shiftId });
    else navigation.replace("ShiftDetail", { shiftId });
  }

  const submitShift = handleSubmit(async (values) => {
    const fields = getValues();
    const isIntervalChanged = values.start !== baseShift?.start || values.end !== baseShift.end;
    if (fields.start === fields.end && isIntervalChanged && !(await confirmFullDay(fields))) return;

    const namedValues = {
      ...values,
      assigneeName: assigneeNames.get(values.assigneeId ?? "") ?? null,
    };
    const edit = baseShift
      ? buildUpdateEdit(baseShift, namedValues)
      : buildCreateEdit({ id: shiftId, teamId: team.id }, namedValues, team.timezone);
    save.mutate(edit, { onSuccess: openSavedShift });
  });

  return (
    <Screen
      title={baseShift ? "Edit shift" : "New shift"}
      subtitle={team.name}
      backIcon="close"
      contentClassName="gap-4"
      footer={
        <>
          {save.error && (
            <Banner tone="danger" title="Not saved" message={getErrorMessage(save.error)} />
          )}
          <Button
            size="large"
            icon={Check}
            label="Save shift"
            isLoading={save.isPending || formState.isSubmitting}
            onPress={() => submitShift()}
          />
        </>
      }
    >
      <OfflineBanner />
      <ShiftTimeFields control={control} interval={interval} />
      <AssigneeField control={control} shift={baseShift} />
      {interval && (
        <ScheduleWarnings
          shifts={[{ id: shiftId, assigneeId: draft.assigneeId ?? null, ...interval }]}
        />
      )}
      <RoleField control={control} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Anything they should know"
        multiline
        hint={`${draft.notes?.length ?? 0} / ${MAX_NOTES_LENGTH}`}
      />
    </Screen>
  );
}
