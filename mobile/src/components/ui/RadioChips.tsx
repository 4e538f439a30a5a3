import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Chip } from "./Chip";

interface RadioChipsProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  className?: string;
  chipClassName?: string;
}

export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
  className,
  chipClassName,
}: RadioChipsProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses("flex-row flex-wrap gap-2", className)}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={mergeClasses("grow px-1", chipClassName)}
        />
      ))}
    </View>
  );
}
