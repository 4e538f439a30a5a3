import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  COLUMN_WIDTH,
  createBox,
  createCellBox,
  createCellBoxes,
  createGridRules,
  createWeekBoxes,
  findCell,
  getCellTexts,
  recoverLayout,
  ROW_HEIGHT,
  WEEK,
} from "./support/layouts";

const PROPERTY_OPTIONS = { seed: 11, numRuns: 40 };

const weekArbitrary = fc.integer({ min: 3, max: 7 }).chain((dayCount) =>
  fc
    .array(
      fc.array(fc.constantFrom("", "X", "9-5", "14:00-22:00"), {
        minLength: dayCount,
        maxLength: dayCount,
      }),
      { minLength: 3, maxLength: 10 },
    )
    .map((rows) => [
      ["Name", ...["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"].slice(0, dayCount)],
      ...rows.map((row, index) => [WEEK[1 + (index % 4)][0], ...row]),
    ]),
);

describe("recoverSheet", () => {
  it.each([
    ["all rules", {}],
    ["row rules only", { vertical: [] }],
    ["column rules only", { horizontal: [] }],
    ["no rules", { horizontal: [], vertical: [] }],
  ])("recovers any week grid with %s", (_, omittedRules) => {
    fc.assert(
      fc.property(weekArbitrary, (rows) => {
        const rules = { ...createGridRules(rows.length, rows[0].length), ...omittedRules };
        expect(recoverLayout(createCellBoxes(rows), rules).tables.map(getCellTexts)).toEqual([
          rows,
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("outputs each word of any layout exactly once", () => {
    const coordinate = fc.integer({ min: 0, max: 600 });
    const rules = fc.array(
      fc
        .tuple(coordinate, coordinate, coordinate)
        .map(([position, start, length]) => ({ position, start, end: start + length + 1 })),
    );
    fc.assert(
      fc.property(
        fc.array(fc.tuple(coordinate, coordinate), { maxLength: 60, size: "max" }),
        rules,
        rules,
        (positions, horizontal, vertical) => {
          const boxes = positions.map(([x, y], index) => createBox(`${index}`, x, y));
          const { tables, captions } = recoverLayout(boxes, { horizontal, vertical });
          const lines = [
            ...captions,
            ...tables.flatMap(({ cells }) => cells.flatMap((cell) => cell.lines)),
          ];
          expect(lines.flatMap(({ text }) => text.split(" ")).sort()).toEqual(
            boxes.map(({ text }) => text).sort(),
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 150 },
    );
  });

  it("keeps a title above a ruled table as a caption", () => {
    const sheet = recoverLayout(
      [createCellBox("Week of 8 March", -1, 1), ...createWeekBoxes()],
      createGridRules(5, 4),
    );
    expect(sheet.captions.map(({ text }) => text)).toEqual(["Week of 8 March"]);
  });

  it("spans a heading over the columns of its merged cell", () => {
    const rules = createGridRules(5, 4);
    rules.vertical[2].start = ROW_HEIGHT;
    const [table] = recoverLayout(
      [createCellBox("Mon 15", 0, 1.5), ...createWeekBoxes([0, 1], [0, 2])],
      rules,
    ).tables;
    expect(findCell(table, "Mon 15")).toMatchObject({ columnIndex: 1, columnSpan: 2 });
  });

  it("keeps a wrapped name in one cell that spans two rows", () => {
    const rules = createGridRules(5, 4);
    rules.horizontal[2].start = COLUMN_WIDTH;
    const name = [createCellBox("Anna", 1.3, 0), createCellBox("Berg", 1.7, 0)];
    const [table] = recoverLayout([...name, ...createWeekBoxes([1, 0], [2, 0])], rules).tables;
    expect(findCell(table, "Anna")).toMatchObject({
      rowIndex: 1,
      rowSpan: 2,
      lines: [{ text: "Anna" }, { text: "Berg" }],
    });
  });

  it("does not spread a shift into the next day where glare hides a rule", () => {
    const rules = createGridRules(5, 4);
    rules.vertical[3].end = 3 * ROW_HEIGHT;
    const [table] = recoverLayout(createWeekBoxes(), rules).tables;
    expect(table.cells.filter((cell) => cell.columnSpan > 1)).toEqual([]);
  });

  it("includes names and headings that stand outside the rules", () => {
    const { horizontal, vertical } = createGridRules(5, 4);
    const rules = {
      horizontal: horizontal.slice(1).map((rule) => ({ ...rule, start: COLUMN_WIDTH })),
      vertical: vertical.slice(1).map((rule) => ({ ...rule, start: ROW_HEIGHT })),
    };
    expect(recoverLayout(createWeekBoxes(), rules).tables.map(getCellTexts)).toEqual([WEEK]);
  });

  it("splits two times that fill their cells and were detected as one line", () => {
    const joined = createCellBox("10:00am-06:00pm 11:00am-07:00pm", 1, 1.5);
    const [table] = recoverLayout([joined, ...createWeekBoxes([1, 1], [1, 2])]).tables;
    expect(getCellTexts(table)[1]).toEqual([
      "Anna Berg",
      "10:00am-06:00pm",
      "11:00am-07:00pm",
      "9:00-17:00",
    ]);
  });

  it("splits the codes of an unruled month grid that were detected as one line", () => {
    const rows = [
      ["Name", "10", "11", "12", "13", "14", "15"],
      ["Anna", "E1", "E1", "L2", "L2", "N1", "N1"],
      ["Ben", "N1", "N1", "E1", "E1", "L2", "L2"],
    ];
    const boxes = rows.flatMap(([name, ...codes], index) => [
      createBox(name, 0, index * ROW_HEIGHT),
      createBox(codes.join(" "), COLUMN_WIDTH, index * ROW_HEIGHT),
    ]);
    expect(recoverLayout(boxes).tables.map(getCellTexts)).toEqual([rows]);
  });

  it("keeps a notice beyond the edge of the paper out of the table", () => {
    const notice = [createCellBox("Deliveries", 1.2, 4.5), createCellBox("Tue 7-9", 1.7, 4.5)];
    const paperEdge = { position: 4.2 * COLUMN_WIDTH, start: -100, end: 500 };
    expect(
      recoverLayout([...createWeekBoxes(), ...notice], { vertical: [paperEdge] }).tables.map(
        getCellTexts,
      ),
    ).toEqual([WEEK]);
  });

  it("keeps a short last column whose heading is level with the others", () => {
    const column = [createCellBox("Thu", 0, 4), createCellBox("7-3", 1.2, 4)];
    const cardEdge = { position: 4.1 * COLUMN_WIDTH, start: 0, end: 2 * ROW_HEIGHT };
    const [table] = recoverLayout([...createWeekBoxes(), ...column], {
      vertical: [cardEdge],
    }).tables;
    expect(findCell(table, "7-3")).toMatchObject({ rowIndex: 1, columnIndex: 4 });
  });

  it("separates two ruled tables that stand side by side", () => {
    const { horizontal } = createGridRules(5, 4);
    const rules = {
      horizontal: [
        ...horizontal,
        ...horizontal.map((rule) => ({ ...rule, start: 5 * COLUMN_WIDTH, end: 9 * COLUMN_WIDTH })),
      ],
      vertical: createGridRules(5, 9).vertical,
    };
    const boxes = createCellBoxes(WEEK.map((row) => [...row, "", ...row]));
    expect(recoverLayout(boxes, rules).tables.map(getCellTexts)).toEqual([WEEK, WEEK]);
  });

  it("gives low position confidence to a time written across a row rule", () => {
    const [table] = recoverLayout(
      [createCellBox("7-3", 2.48, 1), ...createWeekBoxes()],
      createGridRules(5, 4),
    ).tables;
    expect(table.cells.filter((cell) => cell.positionConfidence < 0.7)).toEqual([
      findCell(table, "7-3"),
    ]);
  });

  it("splits a ruled row whose cells each hold two rows of two times", () => {
    const createPairs = (texts, centerY) =>
      [1, 2, 3].flatMap((columnIndex) =>
        texts.map((text, index) =>
          createBox(text, columnIndex * COLUMN_WIDTH + 10 + 90 * index, centerY),
        ),
      );
    const boxes = [
      ...createWeekBoxes([1, 1], [1, 2], [1, 3]),
      ...createPairs(["9:00", "17:00"], 1.25 * ROW_HEIGHT),
      ...createPairs(["7:30", "0:30"], 1.75 * ROW_HEIGHT),
    ];
    const [table] = recoverLayout(boxes, createGridRules(5, 4)).tables;
    expect(findCell(table, "7:30").rowIndex).toBe(findCell(table, "9:00").rowIndex + 1);
  });

  it("keeps the last day of an agenda in one row, although no rule closes it", () => {
    const boxes = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat"].flatMap((weekday, index) => [
      createCellBox(weekday, index - 0.22, 0),
      createCellBox(`${8 + index}`, index + 0.22, 0),
      createCellBox("9:00-17:00", index - 0.22, 1),
    ]);
    const horizontal = createGridRules(6, 2).horizontal.slice(0, -1);
    const [table] = recoverLayout(boxes, { horizontal }).tables;
    expect(getCellTexts(table).at(-1)).toEqual(["Sat⏎13", "9:00-17:00"]);
  });
});
