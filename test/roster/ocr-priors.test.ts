import { createLexicon } from "@rotapin/backend/lib/roster/ocr/lexicon";
import { decodeReading } from "@rotapin/backend/lib/roster/ocr/reading";
import { isMalformedRange } from "@rotapin/backend/lib/roster/ocr/time-prior";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createFrames } from "./support/frames";

const PADDED_RANGES = ["06:00-14:00", "08:30-16:30", "09:00-17:00", "14:00-22:00"];
const SUFFIXED_RANGES = ["9a-5p", "7a-3p", "2p-10p", "11a-7p", "8a-4p", "1p-9p"];

function learnLexicon(sheetTexts, names = []) {
  return createLexicon(
    { names, codes: [] },
    sheetTexts.map((text) => ({ text, confidence: 1 })),
  );
}

/** Decodes a doubtful line, which has two passes, on a sheet that also holds `sheetTexts`. */
function decodeOnSheet(sheetTexts, frames, names = []) {
  return decodeReading([frames, frames], learnLexicon(sheetTexts, names));
}

describe("a doubtful line", () => {
  it("regains a faint digit that the sheet's two-digit hours call for", () => {
    const frames = createFrames("08:00-", { "": 0.97, 1: 0.03 }, "5:30");
    expect(decodeOnSheet(PADDED_RANGES, frames).text).toBe("08:00-15:30");
  });

  it("is read as a shift of usual length", () => {
    const frames = createFrames({ "": 0.9, 1: 0.1 }, "5-23");
    expect(decodeOnSheet(["6-14", "9-17", "14-22"], frames).text).toBe("15-23");
  });

  it("is read in the format of the sheet's other ranges", () => {
    const frames = createFrames("12", { 0: 0.7, p: 0.3 }, "-8p");
    expect(decodeOnSheet(SUFFIXED_RANGES, frames).text).toBe("12p-8p");
  });

  it("is read as a range that recurs on the sheet", () => {
    const frames = createFrames("9-", { 3: 0.6, 5: 0.4 });
    expect(decodeOnSheet(["9-5", "9-5", "9-5", "9-3"], frames).text).toBe("9-5");
  });

  it("stays doubtful between two ranges that recur equally", () => {
    const frames = createFrames("9-", { 3: 0.5, 5: 0.5 });
    expect(decodeOnSheet(["9-5", "9-5", "9-3", "9-3"], frames).confidence).toBeCloseTo(0.5);
  });

  it("keeps a clearly written exception to the sheet's usual range", () => {
    const hour = fc.integer({ min: 1, max: 9 });
    fc.assert(
      fc.property(hour, hour, hour, (start, usualEnd, end) => {
        const frames = createFrames(`${start}-`, { [usualEnd]: 0.0002, [end]: 0.9998 });
        const sheetTexts = new Array(50).fill(`${start}-${usualEnd}`);
        expect(decodeOnSheet(sheetTexts, frames).text).toBe(`${start}-${end}`);
      }),
      { seed: 5 },
    );
  });

  it("has a finite confidence when it holds a whole row of recurring ranges", () => {
    const ranges = new Array(22).fill("10:00-18:00");
    const frames = createFrames(ranges.join(" "), " ", { A: 0.5, E: 0.5 });
    expect(decodeOnSheet(ranges, frames).confidence).toBeCloseTo(0.5);
  });

  it("keeps odd minutes on a sheet that has others", () => {
    const frames = createFrames("7:0", { 6: 0.9, 0: 0.1 }, "-15:30");
    expect(decodeOnSheet(["6:12-14:42", "9:24-17:54"], frames).text).toBe("7:06-15:30");
  });

  it.each([
    ["o6:4S-1S:3o", PADDED_RANGES, "06:45-15:30"],
    ["09:00-B:00", PADDED_RANGES, "09:00-13:00"],
    ["10:00-18:5", PADDED_RANGES, "10:00-18:15"],
    ["0pm-6am", ["9am-5pm", "2pm-10pm"], "10pm-6am"],
    ["ga-Sp", SUFFIXED_RANGES, "9a-5p"],
    ["S apr", ["6 apr", "7 apr", "8 apr", "9 apr"], "5 apr"],
  ])("has the digits of %s restored", (recognized, sheetTexts, expected) => {
    expect(decodeOnSheet(sheetTexts, createFrames(recognized)).text).toBe(expected);
  });

  it.each([
    "S",
    "Sam",
    "Jenn",
    "May S",
    "Sun 12/5",
    "Ben B 9a-5p",
    "Ana 9a-5p",
    "9a-5p MB",
    "noon-9p",
  ])("keeps the letters and slashes of %s", (text) => {
    const sheetTexts = [...SUFFIXED_RANGES, "May 3", "May 4", "May 5", "Mon 12/6", "Tue 12/7"];
    expect(decodeOnSheet(sheetTexts, createFrames(text), ["May Sato"]).text).toBe(text);
  });
});

describe("hasUnlikelyTime", () => {
  it.each([
    ["07:00-15:00", false],
    ["Mon 14 March", false],
    ["7:00-15:00", true],
    ["07:00-15:08", true],
    ["07:00-06:00", true],
  ])("for %s is %s on a sheet of two-digit hours", (text, expected) => {
    expect(learnLexicon(PADDED_RANGES).hasUnlikelyTime(text)).toBe(expected);
  });
});

describe("isMalformedRange", () => {
  it.each([
    ["07:00-k:00", true],
    ["qam-Spm", true],
    ["9am-5pm", false],
    ["Anne-Marie", false],
  ])("for %s is %s", (text, expected) => {
    expect(isMalformedRange(text)).toBe(expected);
  });
});
