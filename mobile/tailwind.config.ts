import nativewindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";
import defaultTheme from "tailwindcss/defaultTheme";
import plugin from "tailwindcss/plugin";
import { colors, fontSizes, radii, REM_PX, type Palette } from "./src/theme/tokens";

function mapValues<Value, Result>(
  record: Record<string, Value>,
  transform: (value: Value, name: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, transform(value, name)]),
  );
}

function toVariables(palette: Palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]),
  );
}

export default {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [nativewindPreset],
  // The variables below switch with the system, so no `dark:` variant is used. With "media",
  // NativeWind's web runtime throws when the development server injects the style sheet.
  darkMode: "class",
  // The Text component builds these class names from its `color` and `variant` props.
  safelist: Object.keys({ ...colors.light, ...fontSizes }).map((name) => `text-${name}`),
  theme: {
    colors: {
      transparent: "transparent",
      // Tailwind's reset colors placeholders and empty inputs with this entry.
      gray: { 400: "var(--color-muted)" },
      ...mapValues(colors.light, (_, name) => `var(--color-${name})`),
    },
    // Text is in rem and spacing in px: a larger browser font then scales only text, as on phones.
    fontSize: mapValues(fontSizes, (sizes) => sizes.map((size) => `${size / REM_PX}rem`)),
    spacing: mapValues(defaultTheme.spacing, (size) =>
      size.endsWith("rem") ? `${parseFloat(size) * REM_PX}px` : size,
    ),
    extend: { borderRadius: mapValues(radii, (radius) => `${radius}px`) },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": toVariables(colors.light),
        "@media (prefers-color-scheme: dark)": { ":root": toVariables(colors.dark) },
      }),
    ),
  ],
} satisfies Config;
