import { encodeTextFrame } from "@rotapin/backend/lib/realtime/encode-frame";
import { expect, test } from "vitest";

test.each([
  [0, "8100"],
  [125, "817d"],
  [126, "817e007e"],
  [65_535, "817effff"],
  [65_536, "817f0000000000010000"],
])("a payload of %i bytes has the header %s", (byteCount, headerHex) => {
  expect(encodeTextFrame("a".repeat(byteCount)).toString("hex")).toBe(
    headerHex + "61".repeat(byteCount),
  );
});

test("the length counts UTF-8 bytes", () => {
  expect(encodeTextFrame("é").toString("hex")).toBe("8102c3a9");
});
