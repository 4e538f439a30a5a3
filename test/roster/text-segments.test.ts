import { createImage, fillRectangle } from "@rotapin/backend/lib/roster/image/raster";
import { findRules } from "@rotapin/backend/lib/roster/image/rules";
import { findSegments } from "@rotapin/backend/lib/roster/image/segments";
import { markStrikeouts } from "@rotapin/backend/lib/roster/image/strikeout";
import { describe, expect, it } from "vitest";
import { createBox } from "./support/layouts";

const SIZE = { width: 400, height: 300 };

const createRectangle = (left, top, width, height) => ({
  left,
  top,
  right: left + width,
  bottom: top + height,
});

function drawImage(background, level, rectangles) {
  const image = createImage(SIZE);
  image.pixels.fill(background);
  for (const rectangle of rectangles) fillRectangle(image, rectangle, level);
  return image;
}

const drawSheet = (ink) => drawImage(240, 20, ink);

/** The stems of a word that is 16 pixels high and 75 wide. */
const createWord = (left, top) =>
  Array.from({ length: 10 }, (_, index) => createRectangle(left + 8 * index, top, 3, 16));

/** `cores` are the areas that the detector marks as text. */
function segmentSheet(ink, cores) {
  const sheet = drawSheet(ink);
  return findSegments(sheet, drawImage(0, 255, cores), findRules(sheet, cores));
}

describe("findSegments", () => {
  it("leaves out an icon that recurs before the text", () => {
    const tops = [50, 120, 190];
    const createIcon = (top) =>
      [0, 4, 8, 12, 16, 20].map((offset) => createRectangle(70 + offset, top - 3, 2, 22));
    const segments = segmentSheet(
      tops.flatMap((top) => [...createIcon(top), ...createWord(100, top)]),
      tops.map((top) => createRectangle(72, top + 3, 100, 10)),
    );
    expect(segments.map(({ left }) => left)).toEqual([99, 99, 99]);
  });

  it("keeps a leading digit that touches a letter with a descender", () => {
    const tops = [50, 120, 190];
    const createPair = (top) =>
      [0, 4, 8, 12, 16, 20].map((offset) =>
        createRectangle(70 + offset, offset < 10 ? top - 3 : top, 2, 19),
      );
    const segments = segmentSheet(
      tops.flatMap((top) => [...createPair(top), ...createWord(100, top)]),
      tops.map((top) => createRectangle(72, top + 3, 100, 10)),
    );
    expect(segments.map(({ left }) => left)).toEqual([69, 69, 69]);
  });

  it("leaves out a dot that recurs before the text", () => {
    const tops = [50, 120, 190];
    const segments = segmentSheet(
      tops.flatMap((top) => [createRectangle(82, top + 3, 10, 10), ...createWord(100, top)]),
      tops.map((top) => createRectangle(84, top + 3, 88, 10)),
    );
    expect(segments.map(({ left }) => left)).toEqual([99, 99, 99]);
  });

  it("cuts a speck from the end of a line on a speckled page", () => {
    const specks = Array.from({ length: 120 }, (_, index) =>
      createRectangle(40 + 20 * (index % 15), 70 + 20 * Math.floor(index / 15), 3, 3),
    );
    const segments = segmentSheet(
      [...createWord(20, 30), ...createWord(280, 250), createRectangle(99, 38, 3, 3), ...specks],
      [createRectangle(22, 33, 80, 10), createRectangle(282, 253, 70, 10)],
    );
    expect(segments.map(({ right }) => right)).toEqual([96, 356]);
  });

  it("joins the pieces of sideways headings", () => {
    const lefts = [50, 120, 190];
    const segments = segmentSheet(
      lefts.flatMap((left) =>
        Array.from({ length: 16 }, (_, index) => createRectangle(left, 50 + 6 * index, 16, 3)),
      ),
      lefts.map((left) => createRectangle(left + 3, 52, 10, 25)),
    );
    expect(segments).toMatchObject(lefts.map(() => ({ top: 49, bottom: 144 })));
  });

  it("includes a descender that hangs below the line of the paper", () => {
    const ink = [
      ...createWord(100, 100),
      createRectangle(0, 117, 400, 1),
      createRectangle(124, 100, 3, 25),
    ];
    expect(segmentSheet(ink, [createRectangle(102, 103, 70, 10)])).toMatchObject([{ bottom: 126 }]);
  });

  it("leaves out the round corner of a card", () => {
    const sides = [createRectangle(64, 50, 200, 2), createRectangle(50, 64, 2, 200)];
    const corner = Array.from({ length: 14 }, (_, index) =>
      createRectangle(50 + index, 63 - index, 2, 2),
    );
    const ink = [...sides, ...corner, ...createWord(100, 100)];
    expect(segmentSheet(ink, [createRectangle(102, 103, 70, 10)])).toMatchObject([{ left: 99 }]);
  });
});

describe("findRules", () => {
  it("keeps only the drawn rule on squared paper", () => {
    const squares = Array.from({ length: 16 }, (_, index) =>
      createRectangle(10 + 24 * index, 0, 1, 300),
    );
    const sheet = drawImage(240, 210, squares);
    fillRectangle(sheet, createRectangle(190, 40, 2, 220), 20);
    const textAreas = [70, 140, 210].flatMap((top) =>
      [60, 220].map((left) => createRectangle(left, top, 100, 16)),
    );
    expect(findRules(sheet, textAreas).vertical).toMatchObject([
      { position: expect.closeTo(191, -1) },
    ]);
  });
});

describe("markStrikeouts", () => {
  it("marks a short, legible time whose stroke sticks out at both ends", () => {
    const plain = [158, 188].map((centerY) => createBox("7:00-15:00", 50, centerY));
    const ink = [
      ...[150, 180].flatMap((top) => createWord(60, top)),
      ...createWord(55, 100).slice(0, 3),
      createRectangle(50, 107, 30, 2),
    ];
    const [box] = markStrikeouts(drawSheet(ink), [createBox("10p", 50, 108), ...plain]);
    expect(box.isStruckOut).toBe(true);
  });

  it("marks both of two struck times that were detected as one line", () => {
    const plain = [158, 188].map((centerY) => createBox("7:00-15:00", 50, centerY));
    const ink = [
      ...[100, 150, 180].flatMap((top) => createWord(60, top)),
      ...createWord(170, 100),
      ...[50, 160].map((left) => createRectangle(left, 107, 100, 2)),
    ];
    const boxes = markStrikeouts(drawSheet(ink), [
      createBox("8:00-16:00 9:00-17:00", 50, 108),
      ...plain,
    ]);
    expect(
      boxes
        .filter((box) => box.isStruckOut)
        .map(({ text }) => text)
        .sort(),
    ).toEqual(["8:00-16:00", "9:00-17:00"]);
  });
});
