import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

/**
 * Binds a form field to the props of a date, time or select field. A change also revalidates the
 * fields in `dependentNames`.
 */
export function usePickerField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: Path<Values>,
  dependentNames?: Path<Values>[],
) {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  return { value: String(field.value), onChange: field.onChange, error: fieldState.error?.message };
}

export type PickerField = ReturnType<typeof usePickerField>;
