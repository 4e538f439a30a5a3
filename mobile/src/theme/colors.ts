import { useColorScheme } from "react-native";
import { colors, hues, type Hue, type Palette } from "./tokens";

function useSchemeName() {
  return useColorScheme() === "dark" ? "dark" : "light";
}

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
