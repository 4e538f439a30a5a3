import { zodResolver } from "@hookform/resolvers/zod";
import type { Term } from "@rotapin/core/schemas/import-memory";
import { useForm } from "react-hook-form";
import { Button, FormSheet, FormTextField, SegmentedTabs, TimeField } from "@/components/ui";
import { usePickerField } from "@/hooks/usePickerField";
import { termFormSchema, type TermFormValues } from "@/lib/imports/term-form";
import { TimeRangeFields } from "./TimeRangeFields";

const MEANING_TABS = [
  { value: "shift", label: "A shift" },
  { value: "time", label: "A time" },
  { value: "dayOff", label: "Not a shift" },
];

interface TermSheetProps {
  /** With an empty `text`, the sheet also asks for the code or word. */
  defaultValues: TermFormValues;
  canChangeMeaning?: boolean;
  isSaving: boolean;
  onSave: (term: Term) => void;
  onForget?: () => void;
  onClose: () => void;
}

/** Defines a code or a word. It is open for as long as it is mounted. */
export function TermSheet({
  defaultValues,
  canChangeMeaning = false,
  isSaving,
  onSave,
  onForget,
  onClose,
}: TermSheetProps) {
  const { control, formState, handleSubmit } = useForm<TermFormValues, unknown, Term>({
    resolver: zodResolver(termFormSchema),
    defaultValues,
  });
  const meaning = usePickerField(control, "meaning");
  const start = usePickerField(control, "start");
  const end = usePickerField(control, "end");
  const submitTerm = handleSubmit((term) => onSave(term));

  return (
    <FormSheet
      isDirty={formState.isDirty}
      onClose={onClose}
      title={defaultValues.text ? `What is “${defaultValues.text}”?` : "Add a code or word"}
      subtitle="Rotapin remembers this for your team's next sheets."
      footer={
        <>
          <Button size="large" label="Save" isLoading={isSaving} onPress={() => submitTerm()} />
          {onForget && <Button variant="dangerOutline" label="Forget" onPress={onForget} />}
        </>
      }
    >
      {!defaultValues.text && (
        <FormTextField
          control={control}
          name="text"
          label="On the sheet"
          placeholder="Such as N or close"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {canChangeMeaning && (
        <SegmentedTabs tabs={MEANING_TABS} value={meaning.value} onChange={meaning.onChange} />
      )}
      {meaning.value === "shift" && <TimeRangeFields start={start} end={end} />}
      {meaning.value === "time" && <TimeField label="Time" {...end} />}
    </FormSheet>
  );
}
