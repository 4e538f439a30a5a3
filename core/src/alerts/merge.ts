import { groupBy } from "../collections";
import type { AlertCause, AlertContent, ChangeSummary, Notice } from "../schemas/alerts";
import { HOUR_MS, type Interval } from "../time/intervals";
import { isNewShiftFor, isOwnChange, listStates, sortNearestFirst } from "./changes";

export const MAX_OWN_CHANGES = 10;
export const MAX_TEAM_CHANGES = 4;
const MAX_NOTICES = 5;
const SHORT_NOTICE_MS = 48 * HOUR_MS;

/** One thing that `userId` is to be told. */
export type AlertEntry =
  { userId: string; notice: Notice } | { userId: string; cause: AlertCause; change: ChangeSummary };

/** How soon an unseen alert goes out by e-mail or SMS. */
export type FallbackPriority = "urgent" | "digest";

export interface MergedAlert {
  userId: string;
  content: AlertContent;
  /** A muted alert is kept in the inbox, without a notification or a fallback. */
  isMuted: boolean;
  fallbackPriority: FallbackPriority | null;
}

interface MergeScope {
  activeMembers: { userId: string; notifyChanges: boolean }[];
  actorId: string | null;
  timeZone: string;
  now: Date;
}

/** True if `interval` is under way or starts within 48 hours. */
export function isShortNotice({ start, end }: Interval, now: Date): boolean {
  return Date.parse(end) > now.getTime() && Date.parse(start) - now.getTime() <= SHORT_NOTICE_MS;
}

function mergeUserEntries(userId: string, entries: AlertEntry[], { timeZone, now }: MergeScope) {
  const notices = entries.flatMap((entry) => ("notice" in entry ? entry.notice : []));
  const changeEntries = entries.filter((entry) => "change" in entry);
  const cause = changeEntries[0]?.cause ?? null;
  const changes = sortNearestFirst(changeEntries, now).map(({ change }) => change);
  const ownChanges = changes.filter((change) => isOwnChange(change, userId));
  const teamChanges = changes.filter((change) => !isOwnChange(change, userId));

  const content: AlertContent = {
    version: 1,
    timeZone,
    cause,
    ownChanges: ownChanges.slice(0, MAX_OWN_CHANGES),
    ownChangeCount: ownChanges.length,
    newShiftCount: ownChanges.filter((change) => isNewShiftFor(change, userId)).length,
    teamChanges: teamChanges.slice(0, MAX_TEAM_CHANGES),
    notices: notices.slice(0, MAX_NOTICES),
    isTruncated:
      ownChanges.length > MAX_OWN_CHANGES ||
      teamChanges.length > MAX_TEAM_CHANGES ||
      notices.length > MAX_NOTICES,
  };
  const fallbackPriority =
    cause === "nudge" ? "urgent" : getFallbackPriority(ownChanges, notices, now);
  return { content, fallbackPriority } as const;
}

function getFallbackPriority(
  ownChanges: ChangeSummary[],
  notices: Notice[],
  now: Date,
): FallbackPriority | null {
  const ownNotices = notices.filter(({ isAboutOwnShift }) => isAboutOwnShift);
  if (ownChanges.length + ownNotices.length === 0) return null;
  const intervals = [
    ...ownChanges.flatMap(listStates),
    ...ownNotices.flatMap(({ interval }) => interval ?? []),
  ];
  return intervals.some((interval) => isShortNotice(interval, now)) ? "urgent" : "digest";
}

/** Notices and nudges may need an answer, so they reach the inbox even with change alerts off. */
function isKeptWhenMuted(entry: AlertEntry): boolean {
  return "notice" in entry || entry.cause === "nudge";
}

/** Merges a transaction's entries into at most one alert per active member other than the actor. */
export function mergeAlertEntries(entries: AlertEntry[], scope: MergeScope): MergedAlert[] {
  const entriesByUserId = groupBy(entries, ({ userId }) => userId);
  return scope.activeMembers.flatMap(({ userId, notifyChanges }) => {
    const userEntries = (entriesByUserId.get(userId) ?? []).filter(
      (entry) => notifyChanges || isKeptWhenMuted(entry),
    );
    if (userId === scope.actorId || userEntries.length === 0) return [];
    const { content, fallbackPriority } = mergeUserEntries(userId, userEntries, scope);
    return {
      userId,
      content,
      isMuted: !notifyChanges,
      fallbackPriority: notifyChanges ? fallbackPriority : null,
    };
  });
}
