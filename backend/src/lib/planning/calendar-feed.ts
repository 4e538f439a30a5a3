import { randomBytes } from "node:crypto";
import type { CalendarFeed } from "@rotapin/core/schemas/planning";
import { DAY_MS } from "@rotapin/core/time/intervals";
import ical from "ical-generator";
import type { ServerContext, UserContext } from "../../context";
import { NotFoundError } from "../errors";
import type { RateLimit } from "../rate-limiter";
import { runUserTransaction } from "../users/transaction";

const TOKEN_BYTE_COUNT = 24;
const PAST_DAY_COUNT = 90;
const FUTURE_DAY_COUNT = 400;
const REFRESH_INTERVAL_SECONDS = 3600;
const FEED_RATE_LIMIT: RateLimit = { name: "calendarFeed", maxCount: 120, windowSeconds: 3600 };

function serializeFeed(
  { settings }: ServerContext,
  record: { token: string } | null,
): CalendarFeed {
  return { url: record && `${settings.PUBLIC_URL}/calendar/${record.token}/shifts.ics` };
}

export async function getCalendarFeed(context: UserContext): Promise<CalendarFeed> {
  const { db, userId } = context;
  return serializeFeed(context, await db.calendarFeed.findUnique({ where: { userId } }));
}

/** Keeps an existing feed, so that a retry does not break a subscription. */
export function createCalendarFeed(context: UserContext): Promise<CalendarFeed> {
  const { userId } = context;
  return runUserTransaction(context, async (db) => {
    const record = await db.calendarFeed.upsert({
      where: { userId },
      create: { userId, token: randomBytes(TOKEN_BYTE_COUNT).toString("base64url") },
      update: {},
    });
    return serializeFeed(context, record);
  });
}

export async function revokeCalendarFeed({ db, userId }: UserContext): Promise<CalendarFeed> {
  await db.calendarFeed.deleteMany({ where: { userId } });
  return { url: null };
}

/** RFC 5545 allows no control character in text, except tabs and (escaped) line breaks. */
function removeControlCharacters(text: string): string {
  return text.replace(/(?![\t\r\n])\p{Cc}/gu, "");
}

/** The iCalendar text of the feed owner's shifts in their current teams, with times in UTC. */
export async function renderCalendarFeed(context: ServerContext, token: string): Promise<string> {
  const { db, clock, settings, rateLimiter } = context;
  const feed = await db.calendarFeed.findUnique({ where: { token } });
  if (!feed) throw new NotFoundError("calendar");
  await rateLimiter.consume(FEED_RATE_LIMIT, token);

  const { userId } = feed;
  const nowMs = clock.now().getTime();
  const shifts = await db.shift.findMany({
    where: {
      assigneeId: userId,
      deletedAt: null,
      start: {
        gt: new Date(nowMs - PAST_DAY_COUNT * DAY_MS),
        lt: new Date(nowMs + FUTURE_DAY_COUNT * DAY_MS),
      },
      team: { memberships: { some: { userId, status: "active" } } },
    },
    include: { team: { select: { name: true } } },
    orderBy: { start: "asc" },
  });

  return ical({
    name: "Rotapin shifts",
    prodId: { company: "Rotapin", product: "Shifts", language: "EN" },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: shifts.map((shift) => ({
      id: shift.id,
      sequence: shift.version,
      stamp: shift.updatedAt,
      lastModified: shift.updatedAt,
      start: shift.start,
      end: shift.end,
      summary: removeControlCharacters(`${shift.roleLabel ?? "Shift"} · ${shift.team.name}`),
      description: shift.notes && removeControlCharacters(shift.notes),
      url: `${settings.PUBLIC_URL}/app/shifts/${shift.id}`,
    })),
  }).toString();
}
