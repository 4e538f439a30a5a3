import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode, type Ref } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { useColors } from "@/theme/colors";
import { fontStyle } from "@/theme/font";
import { Field, FieldBox, type FieldProps } from "./Field";

interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  icon?: LucideIcon;
  /** Content at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  className,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <FieldBox icon={icon} isInvalid={!!error} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={mergeClasses(
            "min-w-0 flex-1 self-stretch px-0 py-3 text-md text-ink web:outline-none",
            inputProps.multiline && "min-h-24",
          )}
          style={fontStyle}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. A validation error takes precedence. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
