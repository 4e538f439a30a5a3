import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Field, FieldBox, FieldValue, type FieldProps } from "../Field";
import { Icon } from "../Icon";
import { DateTimeField } from "./DateTimeField";
import { OptionPicker } from "./OptionPicker";
import type { DateTimeFieldProps, OptionPickerProps } from "./types";

export function DateField(props: Omit<DateTimeFieldProps, "mode">) {
  return <DateTimeField mode="date" {...props} />;
}

export function TimeField(props: Omit<DateTimeFieldProps, "mode">) {
  return <DateTimeField mode="time" {...props} />;
}

type SelectFieldProps<Value> = FieldProps &
  Omit<OptionPickerProps<Value>, "children"> & { icon?: LucideIcon };

export function SelectField<Value>({
  error,
  hint,
  className,
  icon,
  ...pickerProps
}: SelectFieldProps<Value>) {
  const { label, options, value, disabled, placeholder = "Choose" } = pickerProps;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <OptionPicker {...pickerProps}>
        <FieldBox icon={icon} isInvalid={!!error}>
          <FieldValue text={selectedOption?.label} placeholder={placeholder} />
          {!disabled && <Icon icon={ChevronDown} size={18} />}
        </FieldBox>
      </OptionPicker>
    </Field>
  );
}
