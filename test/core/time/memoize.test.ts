import { MAX_CACHE_SIZE, memoizeConversion } from "@rotapin/core/time/memoize";
import { expect, test, vi } from "vitest";

test("converts repeated arguments once", () => {
  const convert = vi.fn((date, time) => `${date}T${time}`);
  const convertCached = memoizeConversion(convert);
  convertCached("2027-03-08", "09:00");
  expect(convertCached("2027-03-08", "09:00")).toBe("2027-03-08T09:00");
  expect(convert).toHaveBeenCalledOnce();
});

test("distinguishes arguments that concatenate to the same text", () => {
  const getFirst = memoizeConversion((...inputs) => inputs[0]);
  expect([getFirst("1", "23"), getFirst("12", "3")]).toEqual(["1", "12"]);
});

test("evicts results when the cache is full", () => {
  const convert = vi.fn((value) => String(value));
  const convertCached = memoizeConversion(convert);
  for (let value = 0; value <= MAX_CACHE_SIZE; value++) convertCached(value);
  convert.mockClear();
  convertCached(0);
  expect(convert).toHaveBeenCalledOnce();
});
