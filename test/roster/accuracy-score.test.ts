import { describe, expect, it } from "vitest";
import { scoreCase, summarizeScores } from "../../bench/rosters/accuracy-score";

const TIMES = { date: "2027-03-01", start: "09:00", end: "17:00" };
const CASE = {
  label: { shifts: [{ name: "Zoë Q", ...TIMES }] },
  fullNames: new Map([["Zoë Q", "Zoë Quiroga"]]),
};
const ROW = { ...TIMES, rawName: "Zoë Q", memberId: "Zoë Quiroga", confidence: 0.9 };

describe("scoreCase", () => {
  it.each([{ date: "2027-03-02" }, { start: "21:00" }, { end: null }, { memberId: "Wen Li" }])(
    "rejects a row with %o",
    (difference) => {
      expect(scoreCase(CASE, [{ ...ROW, ...difference }]).f1).toBe(0);
    },
  );

  it("compares an unmatched name without accents, case or spaces", () => {
    expect(scoreCase(CASE, [{ ...ROW, memberId: null, rawName: "ZOEQ" }]).f1).toBe(100);
  });

  it("counts a duplicate row as incorrect", () => {
    expect(scoreCase(CASE, [ROW, { ...ROW }]).f1).toBeCloseTo(66.67);
  });

  it("gives 100 to no rows for no shifts", () => {
    expect(scoreCase({ ...CASE, label: { shifts: [] } }, []).f1).toBe(100);
  });
});

describe("summarizeScores", () => {
  const flaggedRow = { ...ROW, confidence: 0.5 };
  const score = {
    f1: 80,
    correctRows: [ROW, flaggedRow, flaggedRow, flaggedRow],
    incorrectRows: [ROW, flaggedRow],
  };

  it("reports silent errors as a share of confident rows", () => {
    expect(summarizeScores([score]).silent).toBe(50);
  });

  it("reports flagged rows as a share of correct rows", () => {
    expect(summarizeScores([score]).flagged).toBe(75);
  });
});
