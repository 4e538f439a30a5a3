import { create } from "zustand";
import { readClockSettings } from "@/lib/device/locale";

/** The device's clock format and time zone. */
export const useClockStore = create(() => readClockSettings());

/** Android emits no event for its 24-hour switch, so this runs on each return to the app. */
export function refreshClockSettings(): void {
  useClockStore.setState(readClockSettings());
}
