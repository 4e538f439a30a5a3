import { Picker, type PickerProps } from "@react-native-picker/picker";
import type { OptionPickerProps } from "./types";

const PLACEHOLDER_KEY = "placeholder";

type OptionListProps<Value> = Omit<OptionPickerProps<Value>, "children"> &
  Pick<PickerProps, "style" | "itemStyle">;

/** The platform's picker. Items are keyed by index, so option values may be of any type. */
export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
  placeholder = "Choose",
  disabled = false,
  ...pickerProps
}: OptionListProps<Value>) {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const items = options.map((option, index) => ({ key: String(index), label: option.label }));
  if (selectedIndex < 0) items.unshift({ key: PLACEHOLDER_KEY, label: placeholder });

  return (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={selectedIndex < 0 ? PLACEHOLDER_KEY : String(selectedIndex)}
      onValueChange={(key) => {
        const option = options[Number(key)];
        if (option) onChange(option.value);
      }}
      {...pickerProps}
    >
      {items.map((item) => (
        <Picker.Item key={item.key} value={item.key} label={item.label} />
      ))}
    </Picker>
  );
}
