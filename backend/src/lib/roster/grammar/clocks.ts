/** A time of day as printed, before a missing am or pm is resolved. */
export interface Clock {
  /** From 0 to 24, or higher for an end after midnight. If `notation` is "resolved", this is on the 24-hour clock. */
  hour: number;
  minute: number;
  /** "resolved" has am, pm or a known meaning; "padded" has a leading zero. */
  notation: "resolved" | "padded" | "plain";
  /** True for digits that can also be an amount, such as "8" or "7.5". */
  isBareNumber: boolean;
  hasMinutes: boolean;
  /** The decimal part of digits such as "8.50", which some sheets use for half past eight. */
  fraction?: number;
  /** True if the digits are probably wrong, as in the typing error "17015". */
  isSuspect: boolean;
}

export const DAY_MINUTES = 1440;

// Sheets that subtract the start from the end print 2 am on the next day as 26.
const MAX_NEXT_DAY_HOUR = 30;

export const isNextDayClock = ({ hour }: Pick<Clock, "hour">) => hour > 24;

export function createResolvedClock(time: string): Clock {
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  return {
    hour,
    minute,
    notation: "resolved",
    isBareNumber: false,
    hasMinutes: true,
    isSuspect: false,
  };
}

function splitDigits(digits: string): { hour: number; minute: number } | null {
  const [whole = "", fraction] = digits.split(/\D+/);
  if (fraction !== undefined) {
    // "9.5" and "9.75" are decimal hours; "9.3" is 9.30 without its trailing zero.
    const decimalMinutes: Record<string, number> = { 0: 0, 3: 30, 5: 30, 75: 45 };
    const isDecimal = /[.,](?:\d|75)$/.test(digits);
    const minute = isDecimal ? decimalMinutes[fraction] : Number(fraction);
    return minute === undefined ? null : { hour: Number(whole), minute };
  }
  if (whole.length <= 2) return { hour: Number(whole), minute: 0 };
  if (whole.length > 5) return null;
  const minute = Number(whole.slice(-2));
  // Other digit runs are ids and years more often than times.
  if (minute % 5 !== 0 && minute !== 59 && !whole.startsWith("0")) return null;
  return { hour: Number(whole.slice(0, Math.min(2, whole.length - 2))), minute };
}

/** Parses the digits of a time and the letters after them; null if they are no time of day. */
export function parseClock(digits: string, suffix: string): Clock | null {
  const parts = splitDigits(digits);
  if (!parts || parts.hour > MAX_NEXT_DAY_HOUR || parts.minute > 59) return null;
  const marker = suffix.trim().toLowerCase()[0] ?? "";
  const hasMeridiem = /[apnm]/.test(marker) && parts.hour <= 12;
  if (/[nm]/.test(marker) && parts.hour !== 12) return null;
  const isAmount = /^\d+(?:[.,]\d+)?$/.test(digits) || /hr/i.test(suffix);
  const unresolvedNotation = digits.startsWith("0") ? "padded" : "plain";
  return {
    hour: hasMeridiem ? (parts.hour % 12) + (/[pn]/.test(marker) ? 12 : 0) : parts.hour,
    minute: parts.minute,
    notation: hasMeridiem ? "resolved" : unresolvedNotation,
    isBareNumber: isAmount && !hasMeridiem && !/uhr/i.test(suffix),
    fraction: /^\d+[.,]\d+$/.test(digits) ? Number(digits.replace(/\d+./, "0.")) : undefined,
    hasMinutes: digits.length > 2,
    isSuspect: /^\d{5}$/.test(digits) || isNextDayClock(parts),
  };
}
