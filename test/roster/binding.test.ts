import { describe, expect, it } from "vitest";
import { formatRows, HEADER, readPhotoTable, readTable } from "./support/tables";

const readRows = (table, context) => formatRows(readTable(table, context));
const listNames = (table, context) => [
  ...new Set(readTable(table, context).rows.map(({ rawName }) => rawName)),
];

describe("one person's schedule", () => {
  const UNNAMED_SHIFTS = ["03-08 09:00-17:00", "03-10 14:00-22:00"];

  it("belongs to the member in its title and not to its tasks", () => {
    const table = "Anna Berg\nMon 8 Mar|Lamps|9:00|17:00\nWed 10 Mar|Textiles|14:00|22:00";
    expect(listNames(table)).toEqual(["Anna Berg"]);
  });

  it("belongs to the member that it greets and not to its sender", () => {
    expect(listNames("Hi Anna,\nMon 8 Mar 9am-5pm\nWed 10 Mar 2pm-10pm\nBen Cole")).toEqual([
      "Anna",
    ]);
  });

  it("takes no names from the path of a department", () => {
    const table =
      "Mon 8 Mar|9am-5pm⏎Acme/North/0042/Bikes\nWed 10 Mar|2pm-10pm⏎Acme/North/0042/Bikes";
    expect(formatRows(readPhotoTable(table))).toEqual(UNNAMED_SHIFTS);
  });

  it("can print each date under its time", () => {
    expect(readRows("9am-5pm\nMonday 8 March\n2pm-10pm\nWednesday 10 March")).toEqual(
      UNNAMED_SHIFTS,
    );
  });

  it("can stand under a date picker", () => {
    const table =
      "M|T|W|T|F|S|S\n8|9|10|11|12|13|14\nMonday 8 March\n9am-5pm|<|<\nWednesday 10 March\n2pm-10pm|<|<";
    expect(readRows(table)).toEqual(UNNAMED_SHIFTS);
  });

  it("can print the month above each day number", () => {
    expect(readRows("APR|9am-5pm\n5\nAPR|2pm-10pm\n7")).toEqual([
      "04-05 09:00-17:00",
      "04-07 14:00-22:00",
    ]);
  });

  it("can have a row for each month", () => {
    const dayNumbers = Array.from({ length: 31 }, (_, index) => index + 1).join("|");
    expect(readRows(`Rota 2027\n|${dayNumbers}\nFebruary|9-5\nMarch||2-10`)).toEqual([
      "02-01 09:00-17:00",
      "03-02 14:00-22:00",
    ]);
  });

  it("can have a column for each month", () => {
    const weekdays = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
    const rows = Array.from({ length: 28 }, (_, index) => {
      const day = `${index + 1}|${weekdays[index % 7]}`;
      return `${day}||${day}|${index === 7 ? "9-5" : ""}|${index + 1}|${weekdays[(index + 3) % 7]}`;
    });
    expect(readRows(`Rota 2027\nFebruary|<|<|March|<|<|April\n${rows.join("\n")}`)).toEqual([
      "03-08 09:00-17:00",
    ]);
  });

  it("can label a break in the cell before it", () => {
    expect(
      readRows(
        "Monday 8 March\nTills|9am-5pm\nMeal|4:30pm-5pm\nWednesday 10 March\nTills|2pm-10pm",
      ),
    ).toEqual(UNNAMED_SHIFTS);
  });

  it("can start a duty on one row and end it on a later one", () => {
    const table =
      "Date|Start|Trip|End\n8/3/2027|09:00|401|\n||402|17:00\n10/3/2027|14:00|403|22:00";
    expect(readRows(table)).toEqual(UNNAMED_SHIFTS);
  });

  it("belongs to the name that has an employee number after it", () => {
    expect(listNames("Depot|||Anna Berg 325841\n|Mon 8|Tue 9|Wed 10\n|9-5||2-10")).toEqual([
      "Anna Berg",
    ]);
  });

  const WEEKS =
    "Anna Berg\n8 March 2027 - 28 March 2027\n|Mon|Tue|Wed\n08/03|9-5\n15/03||9-5\n22/03|||9-5";
  const WEEKLY_SHIFTS = ["03-08", "03-16", "03-24"].map((date) => `Anna Berg ${date} 09:00-17:00`);

  it("dates each week by its row and not by the title", () => {
    expect(readRows(WEEKS)).toEqual(WEEKLY_SHIFTS);
  });

  it("keeps a footer out of the last week", () => {
    expect(
      readRows(`${WEEKS}\nKey||Resource Planning|Front desk\nShift length|10h|Payroll Office`),
    ).toEqual(WEEKLY_SHIFTS);
  });
});

describe("a time with several people", () => {
  it("keeps the first person of a list without a header, who is no member", () => {
    const table =
      "2027-03-08|09:00|17:00|Dev Patel|Anna Berg\n2027-03-09|09:00|17:00|Eli Novak|Ben Cole";
    expect(listNames(table)).toEqual(["Dev Patel", "Anna Berg", "Eli Novak", "Ben Cole"]);
  });

  it("keeps a person who also has a time alone", () => {
    expect(readRows("Mon 8|Tue 9|Wed 10\n9-5⏎Dev⏎Anna|9-5⏎Dev|9-5⏎Anna")).toContain(
      "Dev 03-08 09:00-17:00",
    );
  });

  it("can be merged over their rows", () => {
    expect(listNames("Date|Name|Shift\n8/3/2027|Anna|9-5\n8/3/2027|Ben|^")).toEqual([
      "Anna",
      "Ben",
    ]);
  });
});

describe("a timeline", () => {
  it("can have its day in the header and half-hour slots", () => {
    const table = "Mon 8 Mar|9:00|9:30|10:00|10:30|11:00|11:30\nAnna|K|K|T|T\nBen||||K|K|K";
    expect(readRows(table)).toEqual(["Anna 03-08 09:00-11:00", "Ben 03-08 10:30-12:00"]);
  });

  it("divides an hour that heads two columns, and skips its head count", () => {
    const table = `
      Monday 8 March
      |09:00-10:00|<|10:00-11:00|<|11:00-12:00|<|12:00-13:00|<|13:00-14:00|<
      Anna||1|1|1|1
      Ben|||1|1|1|1
      Present|0|1|2|2|2|1`;
    expect(readRows(table)).toEqual(["Anna 03-08 09:30-11:30", "Ben 03-08 10:00-12:00"]);
  });
});

describe("a list", () => {
  it("pairs a cell of names with a cell of times line by line", () => {
    expect(readRows("Date|Staff|Time\n8/3/2027|Anna Berg⏎Ben Cole|9-5⏎2-10")).toEqual([
      "Anna Berg 03-08 09:00-17:00",
      "Ben Cole 03-08 14:00-22:00",
    ]);
  });

  it("ends a shift after its printed hours, for review", () => {
    expect(readRows("Name|Date|Start|Hours\nAnna|8/3/2027|09:00|7.5")).toEqual([
      "Anna 03-08 09:00-16:30 unclearTime",
    ]);
  });

  it("takes the one range in its title, for review", () => {
    expect(readRows("Weekend cover, 08:00-12:30\n13/3/2027|Anna\n20/3/2027|Ben")).toEqual([
      "Anna 03-13 08:00-12:30 unclearTime",
      "Ben 03-20 08:00-12:30 unclearTime",
    ]);
  });

  it("does not extend its last time band over a table beside it", () => {
    expect(listNames("Date|06:00-14:00|14:00-22:00\n8/3/2027|Anna|Ben|Cara|32")).toEqual([
      "Anna",
      "Ben",
    ]);
  });

  it("takes its one day from its heading and not from a date picker", () => {
    const table = "Mon|Tue|Wed|Thu|Fri\n8|9|10|11|12\nMonday 8 March\n|Anna 9-5";
    expect(readRows(table)).toEqual(["Anna 03-08 09:00-17:00"]);
  });

  it("gives no end under a heading that has only a start", () => {
    expect(readRows("Date|07:30|13:00-19:00\n8/3/2027|Anna|Ben")).toEqual([
      "Anna 03-08 07:30-? missingEnd",
      "Ben 03-08 13:00-19:00",
    ]);
  });
});

describe("a grid", () => {
  it("reads a bare hour among starts as a start", () => {
    expect(readRows(`${HEADER}\nAnna|9:30\nBen|10:30\nCara|11`)).toContain(
      "Cara 03-08 11:00-? missingEnd",
    );
  });

  it("keeps its rows of people under a row that names members", () => {
    const table = `${HEADER}\nKeyholder|Anna|Ben|Cara\nAnna|9-5\nBen||2-10`;
    expect(readRows(table)).toEqual(["Anna 03-08 09:00-17:00", "Ben 03-09 14:00-22:00"]);
  });

  it("takes no name from a remark after the time of a card", () => {
    expect(listNames("Mon 8|Tue 9|Wed 10\nAnna⏎9-5 shadows|Ben⏎9-5")).toEqual(["Anna", "Ben"]);
  });

  it("reports a ditto mark", () => {
    expect(readTable(`${HEADER}\nAnna|9-5|"`).unreadCells).toMatchObject([
      { kind: "illegible", date: "2027-03-09" },
    ]);
  });

  it("does not pair the amounts under a code", () => {
    const legend = { E: { start: "06:00", end: "14:00" } };
    expect(readRows(`${HEADER}\nAnna|E\n|7,50\n|0,30`, { legend })).toEqual([
      "Anna 03-08 06:00-14:00",
    ]);
  });

  it("reports a row of opening hours instead of assigning it", () => {
    const table = `${HEADER}|Thu 11|Fri 12|Sat 13\nOpen${"|08:00-20:00".repeat(6)}\nAnna${"|9-5".repeat(6)}\nBen${"|2-10".repeat(6)}`;
    expect(readTable(table)).toMatchObject({ rows: { length: 12 }, unreadCells: { length: 6 } });
  });

  it("joins an unknown name that wraps onto an empty row", () => {
    expect(listNames(`${HEADER}\nAnna Berg|9-5\nPriyanka|2-10\nRamaswamy\nBen Cole|9-5`)).toContain(
      "Priyanka Ramaswamy",
    );
  });

  it("prefers the line that names a member to the grade above it", () => {
    expect(listNames(`${HEADER}\nST - Locum⏎Anna Berg|9-5`)).toEqual(["Anna Berg"]);
  });

  it("adds a length in hours to its start", () => {
    expect(readRows(`${HEADER}\nAnna|13:30 10h`)).toEqual(["Anna 03-08 13:30-23:30 unclearTime"]);
  });

  it("pairs a cell of two starts with a cell of two ends", () => {
    const table = "|Mon 8||Tue 9||Wed 10\nAnna|08:30⏎12:00|11:00⏎17:00";
    expect(readRows(table)).toEqual(["Anna 03-08 08:30-11:00", "Anna 03-08 12:00-17:00"]);
  });

  it("takes no people from the rows that count their shifts", () => {
    const table = `${HEADER}\n9-5|Anna|Ben|Anna\n2-10|Ben|Anna|Ben\nAnna|1|1|1\nBen|1|1|1`;
    expect(readTable(table).rows).toHaveLength(6);
  });

  it("does not give a card without a name to the person above it", () => {
    const table =
      "Mon 8|Tue 9|Wed 10\n9am-1pm⏎Anna Berg⏎Server|9am-1pm⏎Ben Cole⏎Server\n5pm-9pm⏎Server⏎Kitchen";
    expect(readRows(table)).not.toContain("Anna Berg 03-08 17:00-21:00");
  });
});
