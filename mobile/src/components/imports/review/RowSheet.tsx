import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_ROLE_LABEL_LENGTH } from "@rotapin/core/limits";
import { rowValuesSchema } from "@rotapin/core/schemas/imports";
import Trash from "lucide-react-native/icons/trash";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod";
import { Button, DateField, FormSheet, FormTextField, SelectField, Text } from "@/components/ui";
import { usePickerField } from "@/hooks/usePickerField";
import { getPersonOptionValue, listPersonOptions } from "@/lib/imports/row-person";
import { useMembers } from "@/lib/queries/teams";
import { TimeRangeFields } from "../TimeRangeFields";
import { CellCrop } from "./CellCrop";
import { useReview, type EditableRow } from "./review-context";

const rowFormSchema = rowValuesSchema
  .omit({ rawName: true, memberId: true })
  .extend({ personOption: z.string() });

/** Edits a row, or adds one. It is open for as long as it is mounted. */
export function RowSheet({ row, onClose }: { row: EditableRow; onClose: () => void }) {
  const { review, applyEdit, isSaving } = useReview();
  const { data: members = [] } = useMembers();
  const personOptions = listPersonOptions(row, members, review.names);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(rowFormSchema),
    defaultValues: {
      personOption: getPersonOptionValue(row),
      date: row.date ?? "",
      start: row.start ?? "",
      end: row.end ?? "",
      roleLabel: row.roleLabel ?? "",
    },
  });
  const personField = usePickerField(control, "personOption");
  const dateField = usePickerField(control, "date");
  const startField = usePickerField(control, "start");
  const endField = usePickerField(control, "end");
  const isNew = !row.start;
  const isFullDay = startField.value !== "" && startField.value === endField.value;

  const saveRow = handleSubmit(({ personOption, ...values }) => {
    const person = personOptions.find(({ value }) => value === personOption)?.person;
    if (!person) return setError("personOption", { message: "Choose a person" });
    applyEdit(
      { type: "saveRow", rowId: row.id, values: { ...person, ...values } },
      { onSuccess: onClose },
    );
  });
  const deleteRow = () =>
    applyEdit({ type: "setRowDeleted", rowId: row.id, isDeleted: true }, { onSuccess: onClose });

  return (
    <FormSheet
      isDirty={formState.isDirty}
      onClose={onClose}
      title={isNew ? "Add shift" : "Edit shift"}
      footer={
        <View className="flex-row gap-2">
          {!isNew && (
            <Button
              size="large"
              variant="dangerOutline"
              icon={Trash}
              label="Delete"
              disabled={isSaving}
              onPress={deleteRow}
            />
          )}
          <Button
            size="large"
            label={isFullDay ? "Save as 24 hours" : "Save"}
            isLoading={isSaving}
            onPress={() => saveRow()}
            className="flex-1"
          />
        </View>
      }
    >
      <CellCrop source={row} variant="large" />
      <SelectField label="Person" options={personOptions} {...personField} />
      <DateField label="Date" {...dateField} />
      <TimeRangeFields start={startField} end={endField} />
      <FormTextField
        control={control}
        name="roleLabel"
        label="Role"
        placeholder="Optional"
        autoCapitalize="words"
        maxLength={MAX_ROLE_LABEL_LENGTH}
      />
      {!!row.notes && <Text variant="caption">Notes: {row.notes}</Text>}
    </FormSheet>
  );
}
