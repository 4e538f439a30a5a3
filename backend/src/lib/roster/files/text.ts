import { analyse } from "chardet";
import iconv from "iconv-lite";

// The encodings in which Excel saves text. Short files are too small a sample to rank the others.
const EXCEL_ENCODING_PATTERN = /^(?:UTF-(?:8|16[LB]E)|windows-125[12]|ISO-8859-1)$/;

export function decodeText(bytes: Uint8Array): string {
  const encoding = analyse(bytes).find(({ name }) => EXCEL_ENCODING_PATTERN.test(name));
  return iconv.decode(bytes, encoding?.name ?? "windows-1252");
}
