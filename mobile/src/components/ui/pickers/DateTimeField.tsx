import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatDate, formatWallTime } from "@rotapin/core/time/format";
import { format } from "date-fns/format";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Keyboard, Platform, Pressable } from "react-native";
import { useClockStore } from "@/lib/state/clock-store";
import { Button } from "../Button";
import { Field, FieldBox, FieldValue } from "../Field";
import { Sheet } from "../Sheet";
import type { DateTimeFieldProps } from "./types";

// The picker edits a wall-clock value, not an instant. Running it in UTC keeps the device's zone
// and its daylight-saving gaps from altering that value.
const PICKER_TIME_ZONE = "UTC";

const MODES = {
  date: {
    icon: CalendarDays,
    iosDisplay: "inline",
    toPickerDate: (date: string) =>
      new Date(`${date || format(new Date(), "yyyy-MM-dd")}T12:00:00Z`),
    toValue: (pickerDate: Date) => pickerDate.toISOString().slice(0, 10),
    formatValue: (date: string) => formatDate(date, "EEE d MMM yyyy"),
  },
  time: {
    icon: Clock,
    iosDisplay: "spinner",
    toPickerDate: (time: string) => new Date(`2000-01-01T${time || "12:00"}:00Z`),
    toValue: (pickerDate: Date) => pickerDate.toISOString().slice(11, 16),
    formatValue: formatWallTime,
  },
} as const;

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const uses24HourClock = useClockStore((state) => state.uses24HourClock);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, iosDisplay, toPickerDate, toValue, formatValue } = MODES[mode];
  const text = value && formatValue(value, uses24HourClock);
  const pickerProps = {
    mode,
    value: toPickerDate(value),
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event: unknown, pickerDate: Date) => onChange(toValue(pickerDate)),
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") setIsSheetOpen(true);
    else DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock });
  }

  function confirmValue() {
    // An empty field takes the value that the picker shows, even if it was not moved.
    if (!value) onChange(toValue(pickerProps.value));
    setIsSheetOpen(false);
  }

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={fieldProps.label}
        aria-valuetext={text}
        onPress={openPicker}
        className="active:opacity-70"
      >
        <FieldBox icon={icon} isInvalid={!!fieldProps.error} isFocused={isSheetOpen}>
          <FieldValue text={text} placeholder="Choose" />
        </FieldBox>
      </Pressable>
      <Sheet
        title={fieldProps.label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label="Done" onPress={confirmValue} />}
      >
        <DateTimePicker {...pickerProps} display={iosDisplay} style={{ alignSelf: "center" }} />
      </Sheet>
    </Field>
  );
}
