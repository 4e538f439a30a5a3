import type { Picker } from "@react-native-picker/picker";
import { useRef, useState } from "react";
import { Keyboard, Platform, Pressable, View } from "react-native";
import { useColors } from "@/theme/colors";
import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { OptionList } from "./OptionList";
import type { OptionPickerProps } from "./types";

/** Opens a wheel in a sheet on iOS, and the system's list dialog on Android. */
export function OptionPicker<Value>({ children, ...listProps }: OptionPickerProps<Value>) {
  const { label, options, value, onChange, disabled } = listProps;
  const colors = useColors();
  const androidPicker = useRef<Picker<string>>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The wheel reports every item that it stops on, so its value is committed only by "Done".
  const [wheelValue, setWheelValue] = useState(value);

  function openPicker() {
    Keyboard.dismiss();
    setWheelValue(value);
    if (Platform.OS === "ios") setIsSheetOpen(true);
    else androidPicker.current?.focus();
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
        onPress={openPicker}
        className="active:opacity-70"
      >
        {children}
      </Pressable>
      {Platform.OS === "ios" ? (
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
      ) : (
        <View aria-hidden pointerEvents="none" className="absolute inset-0 opacity-0">
          <OptionList {...listProps} ref={androidPicker} />
        </View>
      )}
    </View>
  );
}
