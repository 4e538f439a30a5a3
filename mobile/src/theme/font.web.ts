import interLatin from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { Asset } from "expo-asset";

// Metro does not bundle url() references in CSS, so the face is registered from JavaScript.
document.fonts.add(
  new FontFace("Inter Variable", `url("${Asset.fromModule(interLatin).uri}")`, {
    weight: "100 900",
    display: "swap",
  }),
);

export const fontStyle = { fontFamily: '"Inter Variable", system-ui, sans-serif' };
