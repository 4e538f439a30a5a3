import assert from "node:assert/strict";
import { MESSAGE_PAGE_SIZE } from "@rotapin/core/schemas/chat";
import { getMessagesKey } from "../../../mobile/src/lib/queries/chat-cache";
import { getMembersKey, getShiftListKey, getTeamKey } from "../../../mobile/src/lib/queries/keys";
import { getTeamDate } from "../factories";

/** Every shift of a run starts within this many days. */
export const SCHEDULE_DAY_COUNT = 365;

/** The queries that a simulated client keeps open, under the app's own keys. */
export function buildCachedReads(client) {
  const { team, channel } = client;
  const [start, end] = [0, SCHEDULE_DAY_COUNT + 1].map(
    (dayOffset) => `${getTeamDate(team, dayOffset)}T00:00:00.000Z`,
  );
  return {
    shifts: {
      queryKey: getShiftListKey({ teamId: team.id, interval: { start, end } }),
      queryFn: () => client.get(`/teams/${team.id}/shifts?from=${start}&to=${end}`),
    },
    members: {
      queryKey: getMembersKey(team.id),
      queryFn: () => client.get(`/teams/${team.id}/members`),
    },
    swaps: {
      queryKey: getTeamKey(team.id, "swaps"),
      queryFn: () => client.get(`/teams/${team.id}/swaps`),
    },
    messages: {
      queryKey: getMessagesKey(team.id, channel.id),
      queryFn: async () => ({
        pages: [await client.get(`/conversations/${channel.id}/messages`)],
        pageParams: [null],
      }),
    },
  };
}

/** Reads back through the channel's pages for its newest `count` messages. */
async function readNewestMessages(client, count) {
  const path = `/conversations/${client.channel.id}/messages`;
  let page = await client.get(path);
  const messages = [...page];
  while (messages.length < count && page.length > 0) {
    page = await client.get(`${path}?before=${page[0].sequence}`);
    messages.unshift(...page);
  }
  return messages.slice(-count);
}

// Records that tie in a list's sort key have no defined order.
const indexRecords = (records) =>
  new Map(records.map((record) => [record.id ?? record.userId, record]));

export async function assertCacheMatchesServer(client) {
  for (const readName of ["shifts", "members", "swaps"]) {
    const expectedRecords = await client.reads[readName].queryFn();
    assert.deepEqual(indexRecords(client.getCached(readName)), indexRecords(expectedRecords));
  }
  const [messages] = client.getCached("messages").pages;
  const messageCount = Math.max(messages.length, MESSAGE_PAGE_SIZE);
  assert.deepEqual(messages, await readNewestMessages(client, messageCount));
}
