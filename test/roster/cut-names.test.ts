import { completeCutName } from "@rotapin/backend/lib/roster/ocr/spelling";
import { describe, expect, it } from "vitest";

const NAMES = ["Lindqvist Marta", "Holmqvist Marta", "Bergqvist Oskar"];

describe("completeCutName", () => {
  it.each([
    ["NDQVIST", "Lindqvist"],
    ["QVIST Oskar (12)", "Bergqvist Oskar (12)"],
    ["Jskar", "Oskar"],
  ])("completes %s to %s", (text, expected) => {
    expect(completeCutName(text, NAMES)).toBe(expected);
  });

  it.each(["QVIST Marta", "kar", "Total"])("leaves %s, which identifies nobody", (text) => {
    expect(completeCutName(text, NAMES)).toBe(text);
  });
});
