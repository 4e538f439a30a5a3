import { printAsync } from "expo-print";
import { printDocument } from "@/lib/device/print";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), Orientation: { landscape: "landscape" } }));

const DOCUMENT = { css: "", bodyHtml: "<p>Week</p>" };

function rejectPrinting(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test("closing the print dialog is not an error", async () => {
  rejectPrinting("ERR_PRINT_INCOMPLETE");
  await expect(printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test("a failed print job is an error", async () => {
  rejectPrinting("ERR_PRINTING_JOB_FAILED");
  await expect(printDocument(DOCUMENT)).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});
