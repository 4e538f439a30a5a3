import type { Hypothesis } from "./ctc";
import { restoreDayDigits, restoreTimeDigits } from "./lookalikes";

/**
 * A plain "1" may be read as a bar, which is otherwise the remnant of a rule, or be lost, as in
 * "8:5" and "0pm". Returns the readings with and without that digit.
 */
export function expandOnes({ text, probability }: Hypothesis): Hypothesis[] {
  const readings = new Set(
    [
      text.replace(/\|(?=\d)|(?<=\d)\||(?<=\d[:;])(?=5(?!\d))|(?<![\d:.] ?)(?=0 ?[ap]m)/g, "1"),
      text,
    ].map((reading) => reading.replaceAll("|", " ")),
  );
  return [...readings].map((reading) => ({
    text: reading,
    probability: probability / readings.size,
  }));
}

/**
 * Normalizes spacing, removes a leading bullet and the punctuation that specks add around a short
 * code, and settles lookalikes by their context: "0", "I" and "l" in a word, and "b" and "q" in a
 * handwritten number.
 */
export function cleanText(text: string): string {
  return restoreDayDigits(restoreTimeDigits(text))
    .replace(/^[●.]*●[.\s]*(?=[\p{L}\d])/u, "")
    .replace(/\s+|(?<=[,;])(?=\p{L})/gu, " ")
    .replace(/^[\s.,:;'"]*(\p{Lu}[\d.]?)[\s.,:;'"]*$/u, "$1")
    .replace(/^0(?=\p{Ll}{3})|(?<!\d)0(?='\p{L})/gu, "O")
    .replace(/(?<=\p{Lu}{3})0(?![\d:.h-])|(?<=\p{Lu})0(?=\p{Lu})/gu, "O")
    .replace(/(?<=(?<!\p{L})\p{Lu})I(?=\p{Ll}{2})/gu, "l")
    .replace(/^l(?=[bdgmnrsv])/, "I")
    .replace(/(?<=\d ?)- ?-(?= ?\d)/g, "-")
    .replace(/(?<![\p{L}\d])[\dbq]+(?: ?[-:./] ?[\dbq]+)*(?![\p{L}\d])/gu, (token) =>
      /\d/.test(token) ? token.replaceAll("b", "6").replaceAll("q", "9") : token,
    )
    .trim();
}
