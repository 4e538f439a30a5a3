import { applyRewrites, type Rewrite } from "../../grammar/rewrites";
import type { Lexicon } from "../lexicon";

export const FINAL_INITIAL_PATTERN = /(?: \p{L}|\p{Ll}\p{Lu})\.?$/u;

// The OCR model has no ß or Ł, and it confuses I, l and 1, and O and 0.
const CERTAIN_REPAIRS: Rewrite[] = [
  [/^t(?=u)/, "Ł"],
  [/(?<= \S*\p{L}{2}[aeiou])B(?=\p{Ll})|(?<=\p{L}{2}[aeiou])B(?=\p{Ll}\S* )/gu, "ß"],
  [/(?<=^| )l(?=\p{Ll}{2}|\.)|(?<=^\p{Lu}+)l(?=,|\p{Lu}{2})/gu, "I"],
  [/(?<=\p{Ll})1(?=\p{Ll})|(?<=^\p{Lu}\p{Ll}{0,2})I(?=\p{Ll})/gu, "l"],
  [/(?<=\p{Ll})0(?=\p{L})|(?<=\p{L})6(?=\p{Ll}{2})/gu, "o"],
  [/(?<!\d)0(?=\p{L})/gu, "O"],
];
const INITIAL_REPAIRS: Rewrite[] = [
  [/(?<=\p{L}{2}) ?[l1]\.?$/u, " I"],
  [/(?<=\p{L}{2}) ?0\.?$/u, " O"],
];
// A speck before the name, or a remark after it.
const STRAY_TEXT_PATTERN = /^[Il1O0|] |(?<=\S \S+) \p{Ll}+\.?$/u;

/** Each spelling of `text` in which one small i or l is the other. */
function swapEachStroke(text: string): string[] {
  return [...text.matchAll(/(?<=\p{L})[il]/gu)].map(
    ({ index }) => text.slice(0, index) + (text[index] === "i" ? "l" : "i") + text.slice(index + 1),
  );
}

/**
 * Corrects the characters that OCR confuses. `endsWithInitial` tells that the sheet's names have
 * the form "Oscar I", in which OCR also loses the space.
 */
export function repairName(text: string, endsWithInitial: boolean, lexicon: Lexicon): string {
  if (lexicon.findMembers(text).isExact) return text;
  const repaired = applyRewrites(text, CERTAIN_REPAIRS);
  const trimmed = repaired.replace(STRAY_TEXT_PATTERN, "");
  if (lexicon.findMembers(trimmed).isExact) return trimmed;

  const withInitial = applyRewrites(repaired, INITIAL_REPAIRS).replace(
    /(?<=^\p{L}{3,})[cksuvwxzop]\.?$/u,
    (letter) => ` ${letter.toUpperCase()}`,
  );
  if (endsWithInitial && withInitial !== repaired) return withInitial;
  const variants = [
    text,
    repaired,
    repaired.replace(/(?<=\p{Ll})B/gu, "ß"),
    repaired.replace(/(?<=^| )t/g, "Ł"),
    ...(/ [01]$/.test(repaired) ? [withInitial] : []),
    ...swapEachStroke(repaired),
  ];
  return variants.find(lexicon.isMember) ?? repaired;
}
