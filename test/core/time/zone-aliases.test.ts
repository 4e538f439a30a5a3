import { getSupportedZoneName } from "@rotapin/core/time/zone-aliases";
import { afterEach, expect, test, vi } from "vitest";

afterEach(() => void vi.restoreAllMocks());

test("falls back to the alias of a zone name that the runtime rejects", () => {
  vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (_locale, { timeZone }) {
    if (timeZone === "Asia/Kolkata")
      throw new RangeError("Incorrect timeZone information provided");
  });
  expect(getSupportedZoneName("Asia/Kolkata")).toBe("Asia/Calcutta");
});
