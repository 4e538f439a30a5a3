import { insertDashes } from "@rotapin/backend/lib/roster/image/omissions";
import { createImage, fillRectangle } from "@rotapin/backend/lib/roster/image/raster";
import { createAlphabet } from "@rotapin/backend/lib/roster/ocr/alphabet";
import { searchBeam } from "@rotapin/backend/lib/roster/ocr/ctc";
import { createLexicon } from "@rotapin/backend/lib/roster/ocr/lexicon";
import { decodeReading } from "@rotapin/backend/lib/roster/ocr/reading";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createFrames } from "./support/frames";

function decodeFrames(frames, names = []) {
  return decodeReading([frames], createLexicon({ names, codes: [] }));
}

describe("searchBeam", () => {
  it("gives each text the total probability of its alignments", () => {
    const weight = fc.double({ min: 0.01, max: 1, noNaN: true });
    const frame = fc
      .record({ "": weight, a: weight, b: weight })
      .map((weights) => new Map(Object.entries(weights)));
    fc.assert(
      fc.property(fc.array(frame, { minLength: 1, maxLength: 3 }), (frames) => {
        const alignments = frames.reduce(
          (paths, next) =>
            paths.flatMap(([path, total]) =>
              [...next].map(([character, probability]) => [
                path + (character || "_"),
                total * probability,
              ]),
            ),
          [["", 1]],
        );
        for (const { text, probability } of searchBeam(frames, 0, () => 1)) {
          const matching = alignments.filter(
            ([path]) => path.replace(/(.)\1+/g, "$1").replaceAll("_", "") === text,
          );
          expect(probability).toBeCloseTo(
            matching.reduce((sum, [, value]) => sum + value, 0),
            9,
          );
        }
      }),
      { seed: 3 },
    );
  });

  it("merges texts that differ only in case, spacing and minor punctuation", () => {
    const frames = createFrames({ A: 0.6, a: 0.4 }, { " ": 0.5, ".": 0.2, "": 0.3 }, "9");
    expect(searchBeam(frames, 0, () => 1)).toEqual([
      { text: "A 9", probability: expect.closeTo(1) },
    ]);
  });

  it("keeps an improbable prefix that has high odds", () => {
    const digit = { 1: 0.33, 2: 0.33, 3: 0.33, 4: 0.01 };
    const estimateOdds = (prefix) => ("444".startsWith(prefix) ? 100 ** prefix.length : 1);
    expect(searchBeam(createFrames(digit, digit, digit), 0, estimateOdds)[0].text).toBe("444");
  });
});

describe("decodeReading", () => {
  it("takes its confidence from the least likely character", () => {
    const reading = decodeFrames(createFrames({ 9: 0.95, 4: 0.05 }, "-", { 5: 0.6, 3: 0.4 }));
    expect(reading).toMatchObject({ text: "9-5", confidence: expect.closeTo(0.6, 1) });
  });

  it("lists the other readings, most likely first", () => {
    const { alternatives } = decodeFrames(createFrames("9-", { 5: 0.6, 3: 0.1, 8: 0.3 }));
    expect(alternatives.map(({ text }) => text)).toEqual(["9-8", "9-3"]);
  });

  it("is doubtful when a digit may be missing", () => {
    expect(decodeFrames(createFrames({ "": 0.55, 1: 0.45 }, "1:30-6")).confidence).toBeCloseTo(
      0.55,
    );
  });

  it("is doubtful when a bar before a number may be a 1", () => {
    expect(decodeFrames(createFrames("|2-6")).confidence).toBeCloseTo(0.5);
  });

  it("is not doubtful between a colon and a period", () => {
    expect(decodeFrames(createFrames("9", { ":": 0.5, ".": 0.5 }, "30")).confidence).toBe(1);
  });

  it("reports illegible ink as empty text without confidence", () => {
    expect(decodeFrames(createFrames({ "": 0.2 }))).toEqual({
      text: "",
      confidence: 0,
      alternatives: [],
    });
  });

  it("prefers a member's name among readings of similar probability", () => {
    expect(
      decodeFrames(createFrames("P", { "": 0.7, r: 0.3 }, "iya 9-5"), ["Priya Shah"]).text,
    ).toBe("Priya 9-5");
  });

  it("keeps a clearly printed name that resembles a member's", () => {
    expect(decodeFrames(createFrames("Eri", { n: 0.99, c: 0.01 }), ["Eric Jones"]).text).toBe(
      "Erin",
    );
  });

  it.each([
    ["Zo M", "Zoë Marsh", "Zoë M"],
    ["Seren H", "Søren Holm", "Søren H"],
    ["tukasz", "Łukasz Nowak", "Łukasz"],
  ])("restores the letter that the model lacks in %s", (recognized, memberName, expected) => {
    expect(decodeFrames(createFrames(recognized), [memberName]).text).toBe(expected);
  });

  it.each([
    ["Darneli", "Darnell"],
    ["olu", "Olu"],
    ["All day", "All day"],
  ])("settles the lookalike letters of %s by the members' names", (recognized, expected) => {
    expect(decodeFrames(createFrames(recognized), ["Darnell", "Olu", "Ali"]).text).toBe(expected);
  });

  it.each([
    ["9-5 Nuno 1", "9-5 Nuno I"],
    ["Tess 0", "Tess O"],
    ["Nuno 1-9", "Nuno 1-9"],
    ["Tess 1", "Tess 1"],
  ])("restores only a member's initial in %s", (recognized, expected) => {
    expect(decodeFrames(createFrames(recognized), ["Nuno Ilves", "Tess Oduya"]).text).toBe(
      expected,
    );
  });

  it.each([
    ["104-R0MAN0", "104-ROMANO"],
    ["0'Hara", "O'Hara"],
    ["MON08", "MON08"],
  ])("reads a zero in %s as a letter only inside a word", (recognized, expected) => {
    expect(decodeFrames(createFrames(recognized)).text).toBe(expected);
  });

  it.each([
    ["2S January", "25 January"],
    ["August S, 2028", "August 5, 2028"],
    ["S April - 1l April", "5 April - 11 April"],
    ["April S 9-5", "April S 9-5"],
  ])("restores only the day of a date in %s", (recognized, expected) => {
    expect(decodeFrames(createFrames(recognized)).text).toBe(expected);
  });

  it("does not respell one member's name as another's", () => {
    expect(decodeFrames(createFrames("Seren"), ["Søren Holm", "Seren Evans"]).text).toBe("Seren");
  });
});

describe("createAlphabet", () => {
  it("keeps Latin classes and folds their full-width forms and homoglyphs", () => {
    expect(createAlphabet("a\n中\n９\n一\n")).toEqual([
      { classIndex: 1, character: "a" },
      { classIndex: 3, character: "9" },
      { classIndex: 4, character: "-" },
      { classIndex: 5, character: " " },
    ]);
  });
});

describe("insertDashes", () => {
  /** Draws each character as a stem, and "_" as a bar for which the recognizer output nothing. */
  function decodeWithBars(text) {
    const image = createImage({ width: 12 * text.length, height: 24 });
    image.pixels.fill(255);
    [...text].forEach((character, index) => {
      const [left, right, top, bottom] = character === "_" ? [1, 11, 12, 14] : [4, 7, 4, 20];
      fillRectangle(image, { left: 12 * index + left, right: 12 * index + right, top, bottom }, 0);
    });
    const frames = createFrames(
      ...[...text].map((character) => (character === "_" ? { "": 1 } : character)),
    );
    const pass = frames.map((frame, index) => ({ x: 5 + 6 * index, frame }));
    const restored = insertDashes(pass, { left: 0, top: 4, right: image.width, bottom: 20 }, image);
    return decodeFrames(restored.map(({ frame }) => frame)).text;
  }

  it("restores the en dash of a time range", () => {
    expect(decodeWithBars("15_23:15")).toBe("15-23:15");
  });

  it.each(["16:_30-22", "Ana 10h30-14h3_0", "Ana 3p_m-9pm"])(
    "leaves the bar inside %s alone",
    (text) => {
      expect(decodeWithBars(text)).toBe(text.replace("_", ""));
    },
  );
});

describe("a bullet before the text", () => {
  it("neither appears in the reading nor lowers its confidence", () => {
    expect(decodeFrames(createFrames({ "●": 0.6, "": 0.4 }, "9-5"))).toMatchObject({
      text: "9-5",
      confidence: expect.closeTo(1),
    });
  });
});
