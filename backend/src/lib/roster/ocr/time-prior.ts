import { scanTimes, type PrintedRange, type TimeToken } from "../grammar/times";
import { memoize } from "../interpret/collections";
import { getFraction } from "../table/statistics";
import { countRecurrences, getProduct, type Sample } from "./odds";

export interface TimePrior {
  /** The odds of one match of `NUMBER`. */
  getNumberOdds(number: string): number;
  /** The odds of all times and ranges in `text`; 1 if it has none. */
  getLineOdds(text: string): number;
  /** True if `text` has a time that the sheet's notation or a shift's length makes unlikely. */
  hasUnlikelyTime(text: string): boolean;
}

/** How a sheet writes its times. */
interface TimeNotation {
  is24Hour: boolean;
  /** As in "09:00". */
  hasPaddedHours: boolean;
  /** As in "9:00". */
  hasUnpaddedHours: boolean;
  /** As in "9". */
  hasBareHours: boolean;
  /** As in "9:07" and "9:20". */
  hasOddMinutes: boolean;
}

export const NUMBER = /\d+(?:[:.,;hu]\d*)?/g;
const HOUR_AND_MINUTE = /^(\d\d??)\D?(\d\d)?$/;
/** By digit count. A longer number is less likely to be a valid time by chance. */
const TIME_ODDS = [1, 1, 2, 10, 20];
const USUAL_RANGE_ODDS = 15;
const USUAL_HOURS = { min: 2, max: 13 };
const MAX_FORMAT_ODDS = 25;

const listNumbers = (text: string): string[] => text.match(NUMBER) ?? [];
export const getDigits = (text: string) => text.replace(/\D/g, "");

const getRangeKey = (range: string) => listNumbers(range).map(getDigits).join("-");

/** Equal for ranges that are written alike, such as "9a-1:30p" and "2p - 10p". */
function getFormat(range: string): string {
  return range
    .toLowerCase()
    .replace(/[\s.,:;]/g, "")
    .replace(/\d+/g, "0")
    .replaceAll("p", "a");
}

function inferNotation(times: string[]): TimeNotation {
  const hours = times.flatMap((time) => HOUR_AND_MINUTE.exec(time)?.[1] ?? []);
  const paddedFraction = getFraction(hours, (hour) => /^0\d$/.test(hour));
  const unpaddedFraction = getFraction(hours, (hour) => hour.length === 1);
  return {
    is24Hour: getFraction(hours, (hour) => Number(hour) > 12) > 0.15,
    // A missed digit makes an hour look unpadded, whereas a leading zero is rarely invented.
    hasPaddedHours: paddedFraction > 0.2 * unpaddedFraction,
    hasUnpaddedHours: paddedFraction <= 0.5 * unpaddedFraction,
    hasBareHours: getFraction(times, (time) => getDigits(time).length <= 2) > 0.1,
    hasOddMinutes: getFraction(times, (time) => /\d\D?(?!00|15|30|45)\d\d$/.test(time)) > 0.25,
  };
}

/** The odds of `number` as a time in `notation`; 0 if it is none. */
function getNotationOdds(number: string, notation: TimeNotation): number {
  const [, hour, minute] = HOUR_AND_MINUTE.exec(number) ?? [];
  if (!hour || (!minute && !notation.hasBareHours)) return 0;
  const [minHour, maxHour] = notation.is24Hour ? [0, 24] : [1, 12];
  if (Number(hour) < minHour || Number(hour) > maxHour) return 0;
  const hasExpectedPadding =
    hour.length === 1 ? notation.hasUnpaddedHours : hour[0] !== "0" || notation.hasPaddedHours;
  return hasExpectedPadding
    ? TIME_ODDS[getDigits(number).length]! * getMinuteOdds(minute ?? "00", notation)
    : 0;
}

function getMinuteOdds(digits: string, { hasOddMinutes }: TimeNotation): number {
  const minute = Number(digits);
  if (minute > 59) return 0;
  if (minute % 30 === 0) return 1;
  if (minute % 15 === 0 || hasOddMinutes) return 0.5;
  return minute % 5 === 0 || minute === 59 ? 0.15 : 0;
}

function hasUsualDuration({ start, end }: PrintedRange, { is24Hour }: TimeNotation): boolean {
  if (!end) return true;
  const period =
    is24Hour || (start.notation === "resolved" && end.notation === "resolved") ? 24 : 12;
  const hours = (48 + end.hour - start.hour + (end.minute - start.minute) / 60) % period || period;
  return hours >= USUAL_HOURS.min && hours <= USUAL_HOURS.max;
}

function scanLine(text: string): TimeToken[] {
  if (!/\d/.test(text)) return [];
  return scanTimes(text).filter((token) =>
    token.kind === "time"
      ? !token.clock.isBareNumber || /^\d+\.?\d\d$/.test(text)
      : token.kind === "range",
  );
}

/** True for text such as "7:00-k:00", which resembles a range but is none. */
export function isMalformedRange(text: string): boolean {
  return (
    /\d[:h]|\d\.\d\d|(?:\d ?|\b.)[ap]\.?m\b/i.test(text) &&
    /.-./.test(text) &&
    scanLine(text).every(({ kind }) => kind !== "range")
  );
}

/** False if a digit is missing: "8:5", "0pm", or "8" on a sheet that always writes minutes. */
function isComplete({ text }: TimeToken, { hasBareHours }: TimeNotation): boolean {
  if (/[:;]\d(?!\d)|(?<!\d)0 ?[ap]m/i.test(text)) return false;
  return hasBareHours || listNumbers(text).every((number) => getDigits(number).length > 2);
}

function isLikely(token: TimeToken, notation: TimeNotation): boolean {
  return (
    listNumbers(token.text).every((number) => getNotationOdds(number, notation) > 0) &&
    (token.kind !== "range" || hasUsualDuration(token.range, notation))
  );
}

/** Learns from `samples` how the sheet writes times and which of them recur. */
export function createTimePrior(samples: Sample[]): TimePrior {
  const listTokens = memoize(scanLine);
  const sampleTokens = samples.flatMap(({ text }) => listTokens(text));
  if (sampleTokens.length === 0)
    return { getNumberOdds: () => 1, getLineOdds: () => 1, hasUnlikelyTime: () => false };

  const notation = inferNotation(sampleTokens.flatMap(({ text }) => listNumbers(text)));
  const countLikely = (listKeys: (text: string) => string[], maxOdds?: number) =>
    countRecurrences(
      samples,
      (line) =>
        listTokens(line).flatMap((token) =>
          isLikely(token, notation) ? listKeys(token.text) : [],
        ),
      maxOdds,
    );
  const getTimeRecurrence = countLikely((text) =>
    listNumbers(text)
      .map(getDigits)
      .filter((digits) => digits.length > 2),
  );
  const getRangeRecurrence = countLikely((text) => [getRangeKey(text)]);
  const getFormatRecurrence = countLikely((text) => [getFormat(text)], MAX_FORMAT_ODDS);

  const getNumberOdds = (number: string) =>
    getNotationOdds(number, notation) * getTimeRecurrence(getDigits(number)) || 1;
  const getTokenOdds = (token: TimeToken, line: string) => {
    if (!isComplete(token, notation)) return 1;
    const isUsualRange = token.kind === "range" && hasUsualDuration(token.range, notation);
    return getProduct([
      isUsualRange ? USUAL_RANGE_ODDS * getRangeRecurrence(getRangeKey(token.text)) : 1,
      token.kind === "range" || token.text === line
        ? getFormatRecurrence(getFormat(token.text))
        : 1,
      ...listNumbers(token.text).map(getNumberOdds),
    ]);
  };

  return {
    getNumberOdds,
    getLineOdds: (text) => getProduct(listTokens(text).map((token) => getTokenOdds(token, text))),
    hasUnlikelyTime: (text) => listTokens(text).some((token) => !isLikely(token, notation)),
  };
}
