import { parseXML } from "@borgar/simple-xml";
import { strFromU8 } from "fflate";

/** For each cell style of a workbook, whether its font is struck through. The converter omits this. */
export function listStruckOutStyles(stylesXml: Uint8Array | undefined): boolean[] {
  if (!stylesXml) return [];
  const styles = parseXML(strFromU8(stylesXml));
  const isFontStruckOut = styles.querySelectorAll("fonts > font").map((font) => {
    const strike = font.querySelector("strike");
    return strike !== null && !/^(?:0|false)$/.test(strike.getAttribute("val") ?? "");
  });
  return styles
    .querySelectorAll("cellXfs > xf")
    .map((style) => isFontStruckOut[Number(style.getAttribute("fontId"))] ?? false);
}
