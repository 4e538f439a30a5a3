import { Appearance } from "react-native";
import { create } from "zustand";
import { colors, hues, type Hue, type Palette } from "./tokens";

const getSchemeName = () => (Appearance.getColorScheme() === "dark" ? "dark" : "light");

// react-native-web's useColorScheme resubscribes on every render and can miss a change.
const useSchemeName = create(getSchemeName);
Appearance.addChangeListener(() => useSchemeName.setState(getSchemeName()));

/** The active palette, for props that take a color value instead of a class name. */
export function useColors(): Palette {
  return colors[useSchemeName()];
}

/** Maps `key` to the same hue on every device, ignoring case. A null key is neutral grey. */
export function getHue(key: string | null, schemeName: "light" | "dark"): Hue {
  const hash = [...(key ?? "").toLowerCase()].reduce(
    (value, character) => (value * 89 + character.charCodeAt(0)) >>> 0,
    0,
  );
  const hue = key ? hues[hash % hues.length] : undefined;
  const palette = colors[schemeName];
  return (
    hue?.[schemeName] ?? { text: palette.muted, soft: palette.subtle, line: palette["line-strong"] }
  );
}

export function useRoleHue(roleLabel: string | null): Hue {
  return getHue(roleLabel, useSchemeName());
}
