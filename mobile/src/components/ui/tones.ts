import type { ColorName } from "@/theme/tokens";

export type Tone = "neutral" | "primary" | "success" | "warning" | "danger";

interface ToneStyle {
  /** The color of text and icons. */
  color: ColorName;
  /** The background of a chip or an icon circle. */
  fillClass: string;
  /** The background and border of a card or a banner. */
  panelClass: string;
}

export const TONES: Record<Tone, ToneStyle> = {
  neutral: { color: "muted", fillClass: "bg-subtle", panelClass: "border-subtle bg-subtle" },
  primary: {
    color: "accent",
    fillClass: "bg-primary-soft",
    panelClass: "border-primary-line bg-primary-soft",
  },
  success: {
    color: "success",
    fillClass: "bg-success-soft",
    panelClass: "border-success-soft bg-success-soft",
  },
  warning: {
    color: "warning",
    fillClass: "bg-warning-soft",
    panelClass: "border-warning-line bg-warning-surface",
  },
  danger: {
    color: "danger",
    fillClass: "bg-danger-soft",
    panelClass: "border-danger-line bg-danger-soft",
  },
};
