import { Platform } from "react-native";

/** True in a browser that is used with a mouse and a keyboard, where a picker opens no camera. */
export function isDesktopBrowser(): boolean {
  return Platform.OS === "web" && !matchMedia("(pointer: coarse)").matches;
}
