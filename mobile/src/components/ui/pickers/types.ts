import type { ReactNode } from "react";
import type { FieldProps } from "../Field";

export interface DateTimeFieldProps extends FieldProps {
  mode: "date" | "time";
  /** YYYY-MM-DD for a date, HH:MM for a time, or the empty string for no value. */
  value: string;
  onChange: (value: string) => void;
}

interface PickerOption<Value> {
  value: Value;
  label: string;
}

export interface OptionPickerProps<Value> {
  /** The accessible name, and the title of the picker on phones. */
  label: string;
  options: PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** The first item while `value` matches no option. */
  placeholder?: string;
  disabled?: boolean;
  /** The trigger's appearance. It must not be a control itself. */
  children: ReactNode;
}
