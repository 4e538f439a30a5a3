// Hermes validates zone names against the operating system's list, which on iOS may hold only one
// spelling of a renamed zone.
const ALIAS_PAIRS = [
  ["Africa/Asmara", "Africa/Asmera"],
  ["America/Argentina/Buenos_Aires", "America/Buenos_Aires"],
  ["America/Argentina/Cordoba", "America/Cordoba"],
  ["America/Argentina/Mendoza", "America/Mendoza"],
  ["America/Chicago", "US/Central"],
  ["America/Denver", "US/Mountain"],
  ["America/Indiana/Indianapolis", "America/Indianapolis"],
  ["America/Kentucky/Louisville", "America/Louisville"],
  ["America/Los_Angeles", "US/Pacific"],
  ["America/New_York", "US/Eastern"],
  ["America/Nuuk", "America/Godthab"],
  ["Asia/Ho_Chi_Minh", "Asia/Saigon"],
  ["Asia/Kathmandu", "Asia/Katmandu"],
  ["Asia/Kolkata", "Asia/Calcutta"],
  ["Asia/Yangon", "Asia/Rangoon"],
  ["Atlantic/Faroe", "Atlantic/Faeroe"],
  ["Etc/UTC", "UTC"],
  ["Europe/Kyiv", "Europe/Kiev"],
];

const supportedNames = new Map<string, string>();

export function isSupportedByRuntime(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns `timeZone`, or its alias if this runtime supports only that. */
export function getSupportedZoneName(timeZone: string): string {
  const aliases = ALIAS_PAIRS.find((pair) => pair.includes(timeZone));
  if (!aliases) return timeZone;
  const name = supportedNames.get(timeZone) ?? aliases.find(isSupportedByRuntime) ?? timeZone;
  supportedNames.set(timeZone, name);
  return name;
}

/** `Intl` accepts a valid zone in any letter case. Both names of a renamed zone are kept. */
export function normalizeZoneName(timeZone: string): string {
  if (ALIAS_PAIRS.flat().includes(timeZone)) return timeZone;
  return new Intl.DateTimeFormat("en-US", { timeZone }).resolvedOptions().timeZone;
}
