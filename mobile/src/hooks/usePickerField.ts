import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

/** Binds a form field to the props of a date, time or select field. */
export function usePickerField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: Path<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  return { value: String(field.value), onChange: field.onChange, error: fieldState.error?.message };
}

export type PickerField = ReturnType<typeof usePickerField>;
