import type { EventFrame } from "@rotapin/core/schemas/frames";
import type { Pool } from "pg";
import { Prisma } from "../../generated/prisma/client";
import { queryPrepared } from "../database/client";

const EVENT_PAGE_SIZE = 100;

export interface StoredEvent {
  sequence: number;
  /** Empty means every active member. */
  audience: string[];
  /** The JSON text of an `EventFrame`. */
  frame: string;
}

/** Serializes a "TeamEvent" row as a `StoredEvent`. */
export const STORED_EVENT_JSON = Prisma.sql`
  json_build_object('sequence', sequence, 'audience', audience,
    'frame', (payload || jsonb_build_object('teamId', "teamId", 'sequence', sequence))::text)`;

interface EventCursor {
  teamId: string;
  afterSequence: number;
}

interface EventPage extends EventCursor {
  latestSequence: number;
  /** Read in the same snapshot as `events`, so it omits anyone removed before one of them. */
  memberIds: string[];
  events: StoredEvent[];
}

/** Adds a `team.invalidated` event for each run of deleted events. */
function fillGaps({ teamId, afterSequence, latestSequence, events }: EventPage): StoredEvent[] {
  const filledEvents: StoredEvent[] = [];
  function fillThrough(sequence: number) {
    if (sequence <= (filledEvents.at(-1)?.sequence ?? afterSequence)) return;
    const frame: EventFrame = { type: "team.invalidated", teamId, sequence };
    filledEvents.push({ sequence, audience: [], frame: JSON.stringify(frame) });
  }
  for (const event of events) {
    fillThrough(event.sequence - 1);
    filledEvents.push(event);
  }
  if (events.length < EVENT_PAGE_SIZE) fillThrough(latestSequence);
  return filledEvents;
}

/** Reads the next events of many teams in one query. A deleted team has no page. */
export async function readEventPages(pool: Pool, cursors: EventCursor[]): Promise<EventPage[]> {
  const pages = await queryPrepared<EventPage>(
    pool,
    "readEventPages",
    Prisma.sql`
      SELECT team.id AS "teamId", "afterSequence", "eventSequence" AS "latestSequence",
        (SELECT coalesce(json_agg("userId"), '[]') FROM "Membership"
          WHERE "teamId" = team.id AND status = 'active') AS "memberIds",
        (SELECT coalesce(json_agg(${STORED_EVENT_JSON} ORDER BY sequence), '[]') FROM (
          SELECT * FROM "TeamEvent" WHERE "teamId" = team.id AND sequence > "afterSequence"
          ORDER BY sequence LIMIT ${EVENT_PAGE_SIZE}
        ) event) AS events
      FROM json_to_recordset(${JSON.stringify(cursors)}::json)
        AS request("teamId" uuid, "afterSequence" int)
      JOIN "Team" team ON team.id = request."teamId"`,
  );
  return pages.map((page) => ({ ...page, events: fillGaps(page) }));
}
