import { findColumnPencil } from "@rotapin/backend/lib/roster/image/alignment";
import { traceEdges } from "@rotapin/backend/lib/roster/image/edges";
import { fitFlattening } from "@rotapin/backend/lib/roster/image/flatten";
import { fitDisplacement, FOLDED } from "@rotapin/backend/lib/roster/image/mesh";
import { createHomography, fitPencil } from "@rotapin/backend/lib/roster/image/perspective";
import { createImage, fillRectangle, warpImage } from "@rotapin/backend/lib/roster/image/raster";
import { findRules } from "@rotapin/backend/lib/roster/image/rules";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 30 };
const OFFSETS = [-20, -16, -12, -8, -4, 0, 4, 8, 12, 16, 20];

const createRangeArbitrary = (limit) =>
  fc.integer({ min: -100, max: 100 }).map((value) => (value * limit) / 100);
const pencilArbitrary = fc.record({
  slope: createRangeArbitrary(0.15),
  convergence: createRangeArbitrary(0.005),
});

/** Short guides along the rows of a flat sheet, as `toImage` distorts them. */
function createRowGuides(toImage) {
  return OFFSETS.flatMap((y) =>
    OFFSETS.map((x) => ({
      from: toImage({ x: x - 2, y }),
      to: toImage({ x: x + 2, y }),
      deviation: 0.04,
    })),
  );
}

describe("perspective", () => {
  it("maps any point to the image and back", () => {
    const pointArbitrary = fc.record({ x: createRangeArbitrary(30), y: createRangeArbitrary(30) });
    fc.assert(
      fc.property(pencilArbitrary, pencilArbitrary, pointArbitrary, (rows, columns, point) => {
        const { toImage, toSheet } = createHomography(rows, columns);
        expect(toSheet(toImage(point))).toEqual({
          x: expect.closeTo(point.x, 6),
          y: expect.closeTo(point.y, 6),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("finds the vanishing point of the rows despite the lines of a tilted notice", () => {
    fc.assert(
      fc.property(pencilArbitrary, pencilArbitrary, (rows, columns) => {
        const outliers = OFFSETS.map((y) => ({
          from: { x: 30, y },
          to: { x: 34, y: y + 2 },
          deviation: 0.04,
        }));
        const pencil = fitPencil([
          ...createRowGuides(createHomography(rows, columns).toImage),
          ...outliers,
        ]);
        expect(pencil).toEqual({
          slope: expect.closeTo(rows.slope, 2),
          convergence: expect.closeTo(rows.convergence, 3),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("rejects a direction of edges that contradicts the columns of text", () => {
    const lines = createRowGuides((point) => point);
    expect(findColumnPencil(lines, { slope: 0.3, convergence: 0.01 }).slope).toBeCloseTo(0, 2);
  });

  it("finds the direction of unruled columns from left-aligned text", () => {
    const columns = { slope: 0.12, convergence: 0.004 };
    const { toImage } = createHomography({ slope: 0, convergence: 0 }, columns);
    const lines = OFFSETS.flatMap((y, rowIndex) =>
      [-20, 0, 15].map((x) => ({
        from: toImage({ x, y }),
        to: toImage({ x: x + 3 + ((rowIndex * 5) % 7), y }),
        deviation: 0.2,
      })),
    );
    expect(findColumnPencil(lines)).toEqual({
      slope: expect.closeTo(0.12, 2),
      convergence: expect.closeTo(0.004, 3),
    });
  });
});

describe("fitDisplacement", () => {
  it.each([
    ["curl", (x) => 0.004 * x * x],
    ["fold", (x) => 0.08 * Math.abs(x)],
    ["raised edge", (x) => 0.01 * Math.max(0, x) ** 2],
  ])("levels the rows of a sheet with a %s", (_, getOffset) => {
    const toImage = ({ x, y }) => ({ x, y: y + getOffset(x) });
    const getDisplacement = fitDisplacement(
      createRowGuides(toImage),
      {
        left: -24,
        top: -24,
        right: 24,
        bottom: 24,
      },
      FOLDED,
    );
    const levels = OFFSETS.map((x) => toImage({ x, y: 2 })).map(
      (point) => point.y + getDisplacement(point),
    );
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.25);
  });
});

describe("fitFlattening", () => {
  it("levels an unruled sheet that curls more toward its bottom, from its words alone", () => {
    const toImage = ({ x, y }) => ({ x, y: y + 0.0003 * (y + 20) * x * x });
    const words = createRowGuides(toImage)
      .filter((_, index) => index % 2 === 0)
      .map((guide) => ({ ...guide, deviation: 0.2 }));
    const { toSheet } = fitFlattening([], [], words);
    const levels = OFFSETS.map((x) => toSheet(toImage({ x, y: 16 })).y);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.3);
  });
});

describe("warpImage", () => {
  it("copies any image under the identity transform", () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 380, maxLength: 380 }), (pixels) => {
        const image = { width: 20, height: 19, pixels };
        expect(warpImage(image, image, (point) => point)).toEqual(image);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("findRules", () => {
  const COLUMN_POSITIONS = [40, 120, 200, 280, 360, 440, 520];
  const textAreas = COLUMN_POSITIONS.slice(1).flatMap((x) =>
    [100, 150, 200].map((top) => ({ left: x - 70, right: x - 10, top, bottom: top + 16 })),
  );

  function drawColumnRules(paperLevel, ruleLevel) {
    const image = createImage({ width: 560, height: 340 });
    image.pixels.fill(paperLevel);
    for (const x of COLUMN_POSITIONS)
      fillRectangle(image, { left: x - 1, right: x + 1, top: 80, bottom: 260 }, ruleLevel);
    return image;
  }

  const findPositions = (image) =>
    findRules(image, textAreas)
      .vertical.map(({ position }) => Math.round(position / 10) * 10)
      .sort((a, b) => a - b);

  it.each([
    ["black", 240, 0],
    ["faint", 240, 228],
    ["dark-mode", 20, 70],
  ])("finds %s rules", (_, paperLevel, ruleLevel) => {
    expect(findPositions(drawColumnRules(paperLevel, ruleLevel))).toEqual(COLUMN_POSITIONS);
  });

  it("ignores the moiré stripes between the rules", () => {
    const image = drawColumnRules(220, 60);
    image.pixels.forEach((level, index) => {
      const x = index % image.width;
      if (x > 200 && x < 360) image.pixels[index] = level + 8 * Math.sin(x);
    });
    const edges = traceEdges(image, "vertical", 100, 1);
    expect(edges.filter(([{ x }]) => x > 215 && x < 265)).toEqual([]);
  });

  it("ignores a fold that runs through the text and beyond the table", () => {
    const image = drawColumnRules(240, 100);
    fillRectangle(image, { left: 239, right: 241, top: 0, bottom: 340 }, 120);
    expect(findPositions(image)).toEqual(COLUMN_POSITIONS);
  });
});
