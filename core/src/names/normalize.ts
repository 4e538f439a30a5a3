// Letters that Unicode normalization does not decompose into a base letter and a mark.
const BASE_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  ß: "ss",
  đ: "d",
  ð: "d",
  þ: "th",
  æ: "ae",
  œ: "oe",
  ı: "i",
};

// A change of case marks a lost space ("SamK", "KOWALSKISam"), except after a surname prefix.
const LOST_SPACE_PATTERN =
  /(\p{Ll})(?<!Ma?c|\b(?:D[aeiu]|L[ae]))(?=\p{Lu})|(\p{Lu})(?=\p{Lu}\p{Ll}{2})/gu;

// Most text has only these characters, and needs no normalization.
const PLAIN_ASCII_PATTERN = /^[ -&(-_a-~]*$/;

/** Lower-cases `text` and removes accents and apostrophes. */
export function foldText(text: string): string {
  if (PLAIN_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’`]/g, "")
    .replace(/[øłßđðþæœı]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Splits `text` into folded words and numbers. */
export function splitWords(text: string): string[] {
  const spacedText = text.replace(LOST_SPACE_PATTERN, "$1$2 ");
  return foldText(spacedText).match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}

/** Equal for spellings of a name that differ only in case, accents, spacing or punctuation. */
export function getNameKey(name: string): string {
  return splitWords(name).join("") || name.trim();
}
