import { useState } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { useColors } from "@/theme/colors";
import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { OptionList } from "./OptionList";
import type { OptionPickerProps } from "./types";

/** Opens the system's wheel in a sheet. */
export function OptionPicker<Value>({ children, ...listProps }: OptionPickerProps<Value>) {
  const { label, options, value, onChange, disabled } = listProps;
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The wheel reports every item that it stops on, so its value is committed only by "Done".
  const [wheelValue, setWheelValue] = useState(value);

  function openSheet() {
    Keyboard.dismiss();
    setWheelValue(value);
    setIsSheetOpen(true);
  }

  function commitWheelValue() {
    setIsSheetOpen(false);
    if (wheelValue !== undefined && wheelValue !== value) onChange(wheelValue);
  }

  return (
    <View>
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        disabled={disabled}
        onPress={openSheet}
        className="active:opacity-70"
      >
        {children}
      </Pressable>
      <Sheet
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label="Done" onPress={commitWheelValue} />}
      >
        <OptionList
          {...listProps}
          value={wheelValue}
          onChange={(nextValue) => setWheelValue(nextValue)}
          itemStyle={{ color: colors.ink }}
        />
      </Sheet>
    </View>
  );
}
