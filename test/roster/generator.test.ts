import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { pickRosterLayout } from "../../bench/rosters/generator/layouts";
import { Random } from "../../bench/rosters/generator/random";
import { createScenario } from "../../bench/rosters/generator/scenario";
import { collectShifts } from "../../bench/rosters/generator/sheet";

function createSheet(seed, medium) {
  const scenario = createScenario(new Random(String(seed)), medium);
  return pickRosterLayout(scenario).createSheet(scenario);
}

function assertForAllSeeds(predicate) {
  const medium = fc.constantFrom("paper", "screen", "handwriting", "file");
  fc.assert(fc.property(fc.nat(), medium, predicate), { seed: 1, numRuns: 150 });
}

describe("generated sheets", () => {
  it("are identical for the same seed", () => {
    assertForAllSeeds((seed, medium) => {
      expect(createSheet(seed, medium)).toEqual(createSheet(seed, medium));
    });
  });

  it("have rectangular tables", () => {
    assertForAllSeeds((seed, medium) => {
      for (const { table } of createSheet(seed, medium).sections) {
        expect(new Set(table.map((row) => row.length)).size).toBe(1);
      }
    });
  });

  it("expect each shift once", () => {
    assertForAllSeeds((seed, medium) => {
      const shifts = collectShifts(createSheet(seed, medium));
      const keys = new Set(shifts.map(({ name, date, start }) => `${name} ${date} ${start}`));
      expect(keys.size).toBe(shifts.length);
    });
  });

  it("start on or after the upload date", () => {
    assertForAllSeeds((seed, medium) => {
      const sheet = createSheet(seed, medium);
      const [firstShift] = collectShifts(sheet);
      expect(Date.parse(firstShift.date)).toBeGreaterThanOrEqual(Date.parse(sheet.today));
    });
  });
});
