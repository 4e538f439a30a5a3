import { Platform } from "react-native";

/** Phones use the system font. */
export const fontStyle = { fontFamily: Platform.OS === "ios" ? "System" : "sans-serif" };
