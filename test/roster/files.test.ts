import { detectRosterFileType } from "@rotapin/backend/lib/roster/files/file-type";
import { readRoster } from "@rotapin/backend/lib/roster/index";
import {
  MAX_FILE_CELLS,
  MAX_UNPACKED_BYTES,
  MAX_WORKBOOK_TABS,
} from "@rotapin/backend/lib/roster/limits";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { createContext, formatRows } from "./support/tables";
import { createWorkbook } from "./support/workbook";

const MARCH_8_SERIAL = 46454;
const readFile = (content, context) => readRoster(Buffer.from(content), createContext(context));

describe("a CSV file", () => {
  const CSV =
    "Name,Date,Shift\nZoë Müller,2027-03-08,09:00–17:00\nBen Cole,2027-03-09,14:00–22:00\n";

  it.each([
    ["UTF-8", CSV],
    ["a byte-order mark", `\ufeff${CSV}`],
    ["UTF-16 and tabs", iconv.encode(CSV.replaceAll(",", "\t"), "utf-16")],
    ["Windows-1252", iconv.encode(CSV, "windows-1252")],
    ["semicolons under a title", `Rota, March\n\n${CSV.replaceAll(",", ";")}`],
    ["a separator line", `sep=;\r\n${CSV.replaceAll(",", ";")}`],
    ["empty rows", CSV.replaceAll("\n", "\r\n,,\r\n\r\n")],
    [
      "other date spellings",
      CSV.replace("2027-03-08", '"Mon, 8th Mar"').replace("2027-03-09", "9.3.27"),
    ],
  ])("with %s reads like a clean one", async (_, content) => {
    expect(formatRows(await readFile(content))).toEqual([
      "Ben Cole 03-09 14:00-22:00",
      "Zoë Müller 03-08 09:00-17:00",
    ]);
  });

  it.each(["utf-8", "utf-16", "windows-1252"])(
    "keeps the accents of one name in %s",
    async (encoding) => {
      const content = iconv.encode("Name,Date,Shift\nŠárka O’Neill,8 March,9–5", encoding);
      expect(formatRows(await readFile(content))).toEqual(["Šárka O’Neill 03-08 09:00-17:00"]);
    },
  );

  it("with dates and times as serial numbers is read", async () => {
    const content = "Name,Start,End\nAnna,46454.375,46454.70833";
    expect(formatRows(await readFile(content))).toEqual(["Anna 03-08 09:00-17:00"]);
  });

  it("with whole numbers written as decimals is read", async () => {
    const content = "Name,Date,Start,End\nAnna,2027-03-08,930.0,1700.0";
    expect(formatRows(await readFile(content))).toEqual(["Anna 03-08 09:30-17:00"]);
  });

  it("with an unclosed quotation mark is refused with its row", async () => {
    await expect(readFile(CSV.replace("Ben", '"Ben'))).rejects.toThrow(
      "Row 3 has a quotation mark",
    );
  });

  it("with too many cells is refused", async () => {
    await expect(readFile("a,b\n".repeat(MAX_FILE_CELLS))).rejects.toMatchObject({
      code: "FILE_TOO_LARGE",
    });
  });

  it("with 5,000 shifts is read whole", async () => {
    const lines = Array.from(
      { length: 5000 },
      (_, index) => `Nurse ${index % 200},${1 + Math.floor(index / 200)}/3/2027,9:00,17:00`,
    );
    const { rows } = await readFile(["Employee,Day,From,To", ...lines].join("\n"));
    expect(rows.filter(({ uncertainty }) => !uncertainty)).toHaveLength(5000);
  });
});

describe("the app's own export", () => {
  const EXPORT = [
    "\ufeffName,Date,Start,End,Role,Notes",
    "Holiday,2027-03-08,08:00,08:00,'=Bar,\"'- break 12:00-12:30\nkeys\"",
    ",2027-03-08,02:00,10:00,,",
    ",2027-03-08,02:00,10:00,,",
  ].join("\r\n");

  it("reads back unchanged", async () => {
    const openShift = {
      rawName: "",
      memberId: null,
      start: "02:00",
      end: "10:00",
      notes: null,
      confidence: 1,
    };
    expect((await readFile(EXPORT, { members: ["Holiday"] })).rows).toMatchObject([
      {
        memberId: "Holiday",
        date: "2027-03-08",
        start: "08:00",
        end: "08:00",
        roleLabel: "=Bar",
        notes: "- break 12:00-12:30\nkeys",
        confidence: 1,
      },
      openShift,
      openShift,
    ]);
  });

  it("keeps its open shifts after a spreadsheet has reformatted it", async () => {
    const content =
      "Name;Date;Start;End;Role;Notes\nAnna Berg;08.03.2027;9:00;17:00;Bar;\n;08.03.2027;14:00;22:00;;";
    expect(formatRows(await readFile(content))).toEqual([
      "03-08 14:00-22:00",
      "Anna Berg 03-08 09:00-17:00",
    ]);
  });
});

describe("an XLSX file", () => {
  const createListTab = (name, person) => ({
    name,
    rows: [
      ["Name", "Date", "Shift"],
      [person, "8 March", "9-5"],
    ],
  });

  it("is read through merged cells, formulas and date and time formats", async () => {
    const rows = [
      [
        "",
        { value: MARCH_8_SERIAL, format: "date" },
        "",
        { value: MARCH_8_SERIAL + 1, format: "date", formula: "B1+1" },
      ],
      [
        "Anna Berg",
        { value: 0.375, format: "time" },
        { value: 17 / 24, format: "time" },
        930,
        1730,
      ],
    ];
    expect(
      (await readFile(createWorkbook([{ name: "Week 2", rows, merges: ["B1:C1", "D1:E1"] }]))).rows,
    ).toMatchObject([
      { date: "2027-03-08", start: "09:00", end: "17:00", cellReference: "Week 2!B2" },
      { date: "2027-03-09", start: "09:30", end: "17:30", cellReference: "Week 2!D2" },
    ]);
  });

  it("is read from every visible tab", async () => {
    const tabs = [
      createListTab("Bar", "Anna"),
      { ...createListTab("Old", "Ben"), isHidden: true },
      createListTab("Floor", "Cara"),
    ];
    expect((await readFile(createWorkbook(tabs))).rows.map(({ rawName }) => rawName)).toEqual([
      "Anna",
      "Cara",
    ]);
  });

  it("is read without its hidden rows", async () => {
    expect(
      (await readFile(createWorkbook([{ ...createListTab("Bar", "Anna"), hiddenRows: [2] }]))).rows,
    ).toEqual([]);
  });

  it("reports a struck-out shift instead of reading it", async () => {
    const rows = [
      ["Name", "Mon 8", "Tue 9", "Wed 10"],
      ["Anna", { value: 1, format: "struckOut" }, 1],
    ];
    const legend = { 1: { start: "09:00", end: "17:00" } };
    expect(await readFile(createWorkbook([{ name: "Bar", rows }]), { legend })).toMatchObject({
      rows: [{ date: "2027-03-09" }],
      unreadCells: [{ kind: "struckOut", date: "2027-03-08" }],
    });
  });

  it("with too many tabs is refused", async () => {
    const tabs = Array.from({ length: MAX_WORKBOOK_TABS + 1 }, (_, index) =>
      createListTab(`Tab ${index}`, "Anna"),
    );
    await expect(readFile(createWorkbook(tabs))).rejects.toMatchObject({ code: "FILE_TOO_LARGE" });
  });

  it("with too many cells is refused before its XML is parsed", async () => {
    const workbook = createWorkbook([createListTab("Bar", "Anna")], {
      "xl/worksheets/sheet0.xml": "<unclosed>" + "<c><v>1</v></c>".repeat(MAX_FILE_CELLS + 1),
    });
    await expect(readFile(workbook)).rejects.toMatchObject({ code: "FILE_TOO_LARGE" });
  });

  it("that unpacks past the limit is refused", async () => {
    const workbook = createWorkbook([createListTab("Bar", "Anna")], {
      "xl/padding.xml": " ".repeat(MAX_UNPACKED_BYTES),
    });
    await expect(readFile(workbook)).rejects.toMatchObject({ code: "FILE_TOO_LARGE" });
  });

  it("that is truncated is refused", async () => {
    const workbook = createWorkbook([createListTab("Bar", "Anna")]);
    await expect(readFile(workbook.subarray(0, 900))).rejects.toMatchObject({
      code: "CORRUPT_FILE",
    });
  });
});

describe("detectRosterFileType", () => {
  it.each([
    ["jpeg", [0xff, 0xd8, 0xff, 0xe0, 0, 16]],
    ["pdf", "%PDF-1.7\n"],
    ["csv", "BMW Service,Mon,Tue\n"],
  ])("recognizes %s", async (fileType, content) => {
    expect(await detectRosterFileType(Buffer.from(content))).toBe(fileType);
  });

  it.each([
    ["an empty file", "", "empty"],
    ["binary data", [1, 2, 3, 0, 0, 0, 250, 7], "aren't text"],
    ["a web page", "<!doctype html><p>Rota</p>", "web page"],
    ["an XLS file", [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0], "Save it as XLSX"],
  ])("refuses %s with the cause", async (_, content, message) => {
    await expect(detectRosterFileType(Buffer.from(content))).rejects.toThrow(message);
  });
});
