/** The recognizer's output classes that can occur in Latin text.  */
export type Alphabet = { classIndex: number; character: string }[];

const LATIN_CHARACTER = /^[\p{Script=Latin}\d !"#%&'()*+,\-./:;<=>?@[\]|●]$/u;

/** The model was trained mostly on Chinese, so it often outputs these for Latin glyphs. */
const HOMOGLYPHS: Record<string, string> = {
  "-": "一—─~～_ˉ→",
  ".": "。·•‧ㆍ",
  ",": "、﹑",
  ":": "∶",
  "'": "‘’′`",
  '"': "“”",
  "(": "〔{",
  ")": "〕}",
  "[": "【",
  "]": "】",
  "+": "十",
  "=": "二",
  "|": "│∣▏▕",
  "3": "З",
  O: "Ο○",
  T: "丁",
  X: "×乂",
  ß: "β",
};

/** `dictionary` lists the characters of classes 1 to n; class 0 is the blank and n + 1 the space. */
export function createAlphabet(dictionary: string): Alphabet {
  const replacements = new Map(
    Object.entries(HOMOGLYPHS).flatMap(([latin, glyphs]) =>
      [...glyphs].map((glyph) => [glyph, latin] as const),
    ),
  );
  return ["", ...dictionary.replace(/\n$/, "").split("\n"), " "]
    .map((entry, classIndex) => ({
      classIndex,
      character: replacements.get(entry) ?? entry.normalize("NFKC"),
    }))
    .filter(({ character }) => LATIN_CHARACTER.test(character));
}
