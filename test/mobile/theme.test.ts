import { colors, hues } from "@/theme/tokens";

const MIN_CONTRAST = 4.5;
const CARD_BACKGROUNDS = ["canvas", "surface", "subtle", "primary-soft"];
const ALL_BACKGROUNDS = [...CARD_BACKGROUNDS, "bubble", "warning-surface", "danger-soft"];

const BACKGROUNDS_BY_TEXT_COLOR = {
  ink: ALL_BACKGROUNDS,
  muted: ALL_BACKGROUNDS,
  accent: ALL_BACKGROUNDS,
  success: [...CARD_BACKGROUNDS, "success-soft"],
  warning: [...ALL_BACKGROUNDS, "warning-soft"],
  danger: ALL_BACKGROUNDS,
  "on-primary": ["primary", "danger-solid", "gradient-start", "gradient-end"],
};

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair) {
  const luminances = pair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(["light", "dark"])("every %s text color is legible on its backgrounds", (scheme) => {
  const palette = colors[scheme];
  const palettePairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [palette[text], palette[background]]),
  );
  const huePairs = hues.flatMap(({ [scheme]: hue }) =>
    [hue.soft, ...CARD_BACKGROUNDS.map((name) => palette[name])].map((background) => [
      hue.text,
      background,
    ]),
  );

  expect([...palettePairs, ...huePairs].filter((pair) => getContrast(pair) < MIN_CONTRAST)).toEqual(
    [],
  );
});
