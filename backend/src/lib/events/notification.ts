import { Prisma } from "../../generated/prisma/client";
import { STORED_EVENT_JSON, type StoredEvent } from "./read";

/**
 * The NOTIFY channel whose payload is the id of a team that has new events. A chat message follows
 * the id when it fits, which saves each server process a read. No other event may be included:
 * membership is checked on reading, and any other event can accompany a removal.
 */
export const TEAM_EVENTS_CHANNEL = "team_events";

const TEAM_ID_LENGTH = 36;
const MAX_PAYLOAD_BYTES = 7999;

/** A query that sends a notification for each message event in the `stored` clause. */
export const NOTIFY_MESSAGE_QUERY = Prisma.raw(`
  SELECT pg_notify('${TEAM_EVENTS_CHANNEL}', "teamId" || CASE
    WHEN octet_length(json) <= ${MAX_PAYLOAD_BYTES - TEAM_ID_LENGTH} THEN json ELSE '' END)
  FROM (
    SELECT "teamId", ${STORED_EVENT_JSON.text}::text AS json FROM stored ORDER BY sequence
  ) event`);

export function parseEventNotification(payload: string): { teamId: string; event?: StoredEvent } {
  const json = payload.slice(TEAM_ID_LENGTH);
  return { teamId: payload.slice(0, TEAM_ID_LENGTH), event: json ? JSON.parse(json) : undefined };
}
