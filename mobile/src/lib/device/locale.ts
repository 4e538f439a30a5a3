import { getCalendars, getLocales } from "expo-localization";

const MONDAY = 1;

interface ClockSettings {
  uses24HourClock: boolean;
  timeZone: string;
}

export function readClockSettings(): ClockSettings {
  const [calendar] = getCalendars();
  return {
    // Browsers report null; they expose the clock format only through an hour formatter.
    uses24HourClock:
      calendar.uses24hourClock ??
      !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12,
    timeZone: calendar.timeZone ?? "UTC",
  };
}

/** The locale's first day of the week, where 0 is Sunday. */
export function readWeekStartsOn(): number {
  const [{ firstWeekday }] = getCalendars();
  if (firstWeekday) return firstWeekday - 1;
  // Browsers report null. Most have Intl's week data, in which 7 is Sunday.
  const weekInfo = new Intl.Locale(getLocales()[0].languageTag).getWeekInfo?.();
  return (weekInfo?.firstDay ?? MONDAY) % 7;
}

/** The device's ISO 3166 region code, if it has one. */
export function readRegionCode(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}
