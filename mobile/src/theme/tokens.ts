// The only module that holds color values. tailwind.config.ts turns each name into classes such as
// `bg-surface`; props that take a color value read it through `useColors`.

const lightPalette = {
  canvas: "#FFFFFF",
  surface: "#FFFFFF",
  subtle: "#F1F5F9",
  line: "#E2E8F0",
  "line-strong": "#CBD5E1",
  control: "#8492A8",
  ink: "#0F172A",
  muted: "#526077",
  primary: "#4361EE",
  "on-primary": "#FFFFFF",
  accent: "#3149CF",
  "primary-soft": "#EEF2FF",
  "primary-line": "#BCC8FB",
  bubble: "#E2E8FF",
  success: "#11683E",
  "success-soft": "#DCF7E6",
  warning: "#84400B",
  "warning-soft": "#FDEBB8",
  "warning-surface": "#FFFAEB",
  "warning-line": "#F0C352",
  danger: "#BE1C1C",
  "danger-solid": "#DC2626",
  "danger-soft": "#FEECEC",
  "danger-line": "#F5B5B5",
  "gradient-start": "#4361EE",
  "gradient-end": "#7C3AED",
  scrim: "#0F172A80",
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

const darkPalette: Palette = {
  canvas: "#0C1222",
  surface: "#171F33",
  subtle: "#212B44",
  line: "#2B3650",
  "line-strong": "#44516E",
  control: "#6B7A96",
  ink: "#F1F5F9",
  muted: "#A9B5CA",
  primary: "#4361EE",
  "on-primary": "#FFFFFF",
  accent: "#AAB8FF",
  "primary-soft": "#1F2859",
  "primary-line": "#4353B0",
  bubble: "#29357A",
  success: "#86E5B0",
  "success-soft": "#123B2A",
  warning: "#FCD577",
  "warning-soft": "#4A3510",
  "warning-surface": "#32260E",
  "warning-line": "#8A6617",
  danger: "#FDA8A8",
  "danger-solid": "#DC2626",
  "danger-soft": "#411A20",
  "danger-line": "#83323A",
  "gradient-start": "#2F43B8",
  "gradient-end": "#5B24B5",
  scrim: "#000000A6",
};

export const colors = { light: lightPalette, dark: darkPalette };

/** A color family that identifies a role or a person. `text` is legible on `soft` and on cards. */
export interface Hue {
  text: string;
  soft: string;
  line: string;
}

export const hues: Record<"light" | "dark", Hue>[] = [
  {
    light: { text: "#B0155A", soft: "#FCE0EE", line: "#F0A0C4" },
    dark: { text: "#F9A8D4", soft: "#45192F", line: "#8C3560" },
  },
  {
    light: { text: "#A13E0B", soft: "#FFE8D1", line: "#F0B184" },
    dark: { text: "#FDBA74", soft: "#432511", line: "#8A4E20" },
  },
  {
    light: { text: "#0D6B63", soft: "#CFF5EA", line: "#7FD1BE" },
    dark: { text: "#5EEAD4", soft: "#103A38", line: "#1F776D" },
  },
  {
    light: { text: "#6425D0", soft: "#EBE3FE", line: "#BFA6F5" },
    dark: { text: "#C9B8FD", soft: "#30215E", line: "#6247B5" },
  },
  {
    light: { text: "#04649A", soft: "#D9EEFD", line: "#8DC3E6" },
    dark: { text: "#7DD3FC", soft: "#11334C", line: "#236792" },
  },
  {
    light: { text: "#446A0E", soft: "#E6F5C8", line: "#B0D170" },
    dark: { text: "#BEE577", soft: "#273812", line: "#52731F" },
  },
  {
    light: { text: "#931A9F", soft: "#F9E1FC", line: "#E0A2E8" },
    dark: { text: "#F0ABFC", soft: "#3F1A47", line: "#82378F" },
  },
];

export const REM_PX = 16;

/** Font size and line height in px. `md` is for inputs, where a line height misaligns iOS text. */
export const fontSizes = {
  xs: [12, 16],
  sm: [13, 18],
  base: [15, 21],
  md: [16],
  lg: [17, 22],
  xl: [20, 26],
  "2xl": [26, 32],
  "3xl": [38, 44],
} as const;

export const radii = { xl: 12, "2xl": 14, "3xl": 24 };

export const shadows = {
  card: { boxShadow: "0 4px 12px #4361EE14" },
  floating: { boxShadow: "0 8px 24px #0F172A24" },
  primary: { boxShadow: "0 6px 16px #4361EE47" },
};
