import { createAlphabet } from "@rotapin/backend/lib/roster/ocr/alphabet";
import { searchBeam } from "@rotapin/backend/lib/roster/ocr/ctc";
import { createLexicon } from "@rotapin/backend/lib/roster/ocr/lexicon";
import { decodeReading } from "@rotapin/backend/lib/roster/ocr/reading";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

/** Each part is a certain text, or the probabilities of the candidates for one character. */
function createFrames(...parts) {
  return parts
    .flatMap((part) =>
      typeof part === "string" ? [...part].map((character) => ({ [character]: 1 })) : [part],
    )
    .flatMap((probabilities) => [new Map(Object.entries(probabilities)), new Map([["", 1]])]);
}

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
        for (const { text, probability } of searchBeam(frames)) {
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
