import { useState } from "react";
import { fontStyle } from "@/theme/font";
import { Field, FieldBox } from "../Field";
import type { DateTimeFieldProps } from "./types";

const DATE_RANGE = { min: "2000-01-01", max: "2099-12-31" };

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...fieldProps}>
      <FieldBox isInvalid={!!fieldProps.error} isFocused={isFocused}>
        <input
          type={mode}
          aria-label={fieldProps.label}
          aria-invalid={!!fieldProps.error}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-12 w-full min-w-0 bg-transparent text-md text-ink outline-none"
          style={fontStyle}
          {...(mode === "date" && DATE_RANGE)}
        />
      </FieldBox>
    </Field>
  );
}
