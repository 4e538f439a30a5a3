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

const recoverTexts = (boxes, rules) => recoverLayout(boxes, rules).tables.map(getCellTexts);

describe("column boundaries", () => {
  it("ignores a fold that runs through the text of a column", () => {
    const rules = createGridRules(5, 4);
    rules.vertical.push({ position: 2.3 * COLUMN_WIDTH, start: 0, end: 2 * ROW_HEIGHT });
    expect(recoverTexts(createWeekBoxes(), rules)).toEqual([WEEK]);
  });

  it("extends a gridline that fills hide below the heading", () => {
    const rules = createGridRules(5, 7);
    rules.vertical[3].end = ROW_HEIGHT;
    const boxes = [0, 1, 2, 3, 4].flatMap((rowIndex) =>
      [0, 1, 2, 3, 4, 5, 6].flatMap((columnIndex) => [
        createCellBox("9:00", rowIndex - 0.2, columnIndex),
        createCellBox("17:00", rowIndex + 0.2, columnIndex),
      ]),
    );
    expect(recoverLayout(boxes, rules).tables).toMatchObject([{ columnCount: 7 }]);
  });

  it("keeps the ruled columns where every word was detected separately", () => {
    const boxes = [0, 1, 2].flatMap((rowIndex) =>
      [0, 1, 2, 3].flatMap((columnIndex) =>
        ["Ida", "9am", "5pm"].map((word, index) =>
          createBox(
            word,
            columnIndex * COLUMN_WIDTH + 10 + 42 * index,
            (rowIndex + 0.5) * ROW_HEIGHT,
          ),
        ),
      ),
    );
    expect(recoverTexts(boxes, createGridRules(3, 4)).flat(2)).toEqual(
      new Array(12).fill("Ida 9am 5pm"),
    );
  });

  it("keeps the words of a name over two unruled columns together", () => {
    const times = createCellBoxes([[], ...new Array(4).fill(["Mon", "9:00", "17:00"])]);
    const name = [createBox("Anna", 270, ROW_HEIGHT / 2), createBox("Berg", 322, ROW_HEIGHT / 2)];
    expect(recoverTexts([...name, ...times]).flat(2)).toContain("Anna Berg");
  });
});

describe("day headings", () => {
  const DAYS = ["Mon", "Tue", "Wed", "Thu", "Fri"];

  it("give each day a column where the times of every row were detected as one line", () => {
    const headings = DAYS.map((day, index) => createBox(day, 140 + 120 * index, 0));
    const lines = Array.from({ length: 10 }, (_, index) => [
      createBox("Ida", 0, 30 * (index + 1)),
      createBox(DAYS.map(() => "09:00-17:00").join(" "), 100, 30 * (index + 1)),
    ]);
    const [rows] = recoverTexts([...headings, ...lines.flat()]);
    expect(rows[1]).toEqual(["Ida", ...DAYS.map(() => "09:00-17:00")]);
  });

  it("are split from one line although one is misread", () => {
    const codes = [1, 2, 3, 4].flatMap((rowIndex) =>
      [0, 1, 2, 3, 4, 5].map((index) => createBox("E1", 20 + 70 * index, 30 * rowIndex)),
    );
    const headings = ["25 Dec", "26 Dec", "2T Dec", "Z8 Dec", "29 Dec", "30 Dec"];
    expect(recoverTexts([createBox(headings.join(" "), 0, 0), ...codes])[0][0]).toEqual(headings);
  });

  it("start a new table where a stacked week has other column widths", () => {
    const week = [
      ["Name", ...DAYS],
      ...["Ida", "Ben"].map((name) => [name, ...DAYS.map(() => "9:00-17:00")]),
    ];
    const narrowWeek = week.flatMap((row, rowIndex) =>
      row.map((text, columnIndex) => createCellBox(text, 4 + rowIndex, 0.85 * columnIndex)),
    );
    expect(recoverTexts([...createCellBoxes(week), ...narrowWeek])).toEqual([week, week]);
  });
});

describe("row boundaries", () => {
  it("takes typed lines of dashes for rules", () => {
    const lines = [0, 1, 2, 3, 4, 5].map((index) =>
      createBox("+---------------".repeat(4), 0, index * ROW_HEIGHT),
    );
    expect(recoverTexts([...createWeekBoxes(), ...lines])).toEqual([WEEK]);
  });

  it("separates two people with two-line cells where their rule is missing", () => {
    const boxes = ["Anna", "Ben", "Cara", "Dev", "Eva"].flatMap((name, rowIndex) => [
      createCellBox(name, rowIndex, 0),
      ...[1, 2, 3].flatMap((columnIndex) => [
        createCellBox("9:00", rowIndex - 0.18, columnIndex),
        createCellBox("17:00", rowIndex + 0.18, columnIndex),
      ]),
    ]);
    const rules = createGridRules(5, 4);
    rules.horizontal.splice(2, 1);
    expect(recoverLayout(boxes, rules).tables).toMatchObject([{ rowCount: 5 }]);
  });

  it("extends the gridlines that show only between the names", () => {
    const rows = WEEK.map(([name]) => [name, "Early", "Late", "Night"]);
    const rules = createGridRules(5, 4);
    for (const index of [2, 4]) rules.horizontal[index].end = COLUMN_WIDTH;
    expect(recoverTexts(createCellBoxes(rows), rules)).toEqual([rows]);
  });

  it("keeps a long day heading apart from the row above it where their rule is missing", () => {
    const rows = [0, 1, 2, 4, 5, 6].flatMap((index) => [
      createBox("Ida", 10, (index + 0.5) * ROW_HEIGHT),
      createBox("9:00-17:00", 90, (index + 0.5) * ROW_HEIGHT),
    ]);
    const heading = createBox("Tuesday October 17", 10, 3.5 * ROW_HEIGHT);
    const horizontal = createGridRules(7, 2).horizontal.toSpliced(3, 1);
    expect(recoverLayout([...rows, heading], { horizontal }).tables).toMatchObject([
      { rowCount: 7 },
    ]);
  });

  it("keeps the weekday and the number of a date badge in one row", () => {
    const boxes = ["Mon", "Tue", "Wed", "Thu"].flatMap((weekday, index) => [
      createCellBox(weekday, index - 0.25, 0),
      createCellBox(`${8 + index}`, index + 0.25, 0),
      ...[1, 2, 3].map((columnIndex) => createCellBox("9:00-17:00", index - 0.25, columnIndex)),
    ]);
    const rules = createGridRules(4, 4);
    for (const index of [0, 1, 2, 3])
      rules.horizontal.push({ position: (index + 0.5) * ROW_HEIGHT, start: 0, end: COLUMN_WIDTH });
    expect(recoverTexts(boxes, rules)[0][1][0]).toBe("Tue⏎9");
  });

  it("gives each date a row where only the weeks are ruled", () => {
    const rows = Array.from({ length: 21 }, (_, index) => [
      `2027-03-${10 + index}`,
      index % 3 === 0 ? "9:00-17:00" : "",
    ]);
    const horizontal = createGridRules(21, 2).horizontal.filter((_, index) => index % 7 === 0);
    expect(recoverTexts(createCellBoxes(rows), { horizontal })).toEqual([rows]);
  });
});

describe("the surroundings of a grid", () => {
  it("leaves out a side panel whose lines ignore the rows", () => {
    const rules = createGridRules(8, 4);
    rules.horizontal = rules.horizontal.filter((_, index) => index % 4 === 0);
    const panel = Array.from({ length: 16 }, (_, index) =>
      createBox("Reports", -150, 15 + 27 * index),
    );
    const { tables } = recoverLayout(
      [...createCellBoxes(new Array(8).fill(WEEK[1])), ...panel],
      rules,
    );
    expect(tables.find((table) => findCell(table, "OFF")).columnCount).toBe(4);
  });

  it("includes headings that stand in a bar well above the rules", () => {
    const headings = WEEK[0].map((text, index) => createCellBox(text, -2, index));
    expect(
      recoverTexts([...headings, ...createCellBoxes(WEEK.slice(1))], createGridRules(4, 4)),
    ).toEqual([WEEK]);
  });
});

describe("marks that are not text", () => {
  it("drops a kink of a rule that was read as a digit", () => {
    const kink = { ...createCellBox("1", 2, 1.5), confidence: 0.6 };
    expect(recoverTexts([...createWeekBoxes(), kink], createGridRules(5, 4))).toEqual([WEEK]);
  });

  it("drops the initials in avatars", () => {
    const avatars = ["AB", "BC", "CO"].map((text, index) => createCellBox(text, index + 1, -0.4));
    expect(recoverTexts([...createWeekBoxes(), ...avatars], createGridRules(5, 4))).toEqual([WEEK]);
  });

  it("drops the color markers before names", () => {
    const markers = [1, 2, 3].map((rowIndex) => ({
      ...createCellBox("0", rowIndex, -0.36),
      confidence: 0.55,
    }));
    expect(recoverTexts([...createWeekBoxes(), ...markers], createGridRules(5, 4))).toEqual([WEEK]);
  });
});
