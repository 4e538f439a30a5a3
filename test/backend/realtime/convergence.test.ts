import { QueryClient, QueryObserver } from "@tanstack/react-query";
import fc from "fast-check";
import { expect, test } from "vitest";
import { getConversationsKey, getMessagesKey } from "../../../mobile/src/lib/queries/chat-cache";
import { getMembersKey, getShiftListKey } from "../../../mobile/src/lib/queries/keys";
import { applyTeamEvent } from "../../../mobile/src/lib/realtime/apply-event";
import { refreshQueries } from "../../../mobile/src/lib/queries/query-updates";
import { createChatTeam, listMessages } from "../../support/chat";
import { buildInterval, createShift, getTeamDate, listShifts } from "../../support/factories";
import { createRealtimeClient } from "../../support/realtime-client";
import { sendMessage } from "../../support/socket-client";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

const pickItem = (items, choice) => items[choice % items.length];

/** Each operation takes the scenario and a random `choice` that selects its arguments. */
const OPERATIONS = {
  createShift: ({ team, admin, users }, choice) =>
    createShift(admin, team, {
      assignee: pickItem(users, choice),
      date: getTeamDate(team, choice % 5),
    }),
  async moveShift({ team, admin }, choice) {
    const shift = pickItem(await listShifts(admin, team), choice);
    const interval = buildInterval(team, getTeamDate(team, choice % 5), "22:00", "06:00");
    if (shift) await admin.patch(`/shifts/${shift.id}`, { version: shift.version, ...interval });
  },
  async deleteShift({ team, admin }, choice) {
    const shift = pickItem(await listShifts(admin, team), choice);
    if (shift) await admin.delete(`/shifts/${shift.id}?version=${shift.version}`);
  },
  sendTeamMessage: ({ users, channel }, choice) =>
    sendMessage(server, pickItem(users, choice), channel, `Team ${choice}`),
  sendDirectMessage: ({ theo, priya, direct }, choice) =>
    sendMessage(server, pickItem([theo, priya], choice), direct, `Direct ${choice}`),
  async deleteMessage({ admin, channel }, choice) {
    const message = pickItem(await listMessages(admin, channel), choice);
    if (message) await admin.delete(`/messages/${message.id}`);
  },
  async markRead({ theo, channel }, choice) {
    const message = pickItem(await listMessages(theo, channel), choice);
    if (message) await theo.post(`/conversations/${channel.id}/read`, message);
  },
  renameUser: ({ users }, choice) =>
    pickItem(users, choice).patch("/me", { displayName: `Name ${choice}` }),
  pruneEvents: ({ team }) => server.db.teamEvent.deleteMany({ where: { teamId: team.id } }),
  closeSocket: ({ app }) => app.client.stop(),
  reopenSocket: ({ app }) => app.reopenSocket(),
  startSlowRefetch: ({ app }) => app.startSlowRefetch(),
  releaseResponses: ({ app }) => app.releaseResponses(),
};

/** The reads that the viewer's app keeps in its cache. Some shifts fall outside the interval. */
function listReads({ team, theo, channel, direct }) {
  const [start, end] = [1, 4].map((dayOffset) => `${getTeamDate(team, dayOffset)}T00:00:00.000Z`);
  const teamPath = `/teams/${team.id}`;
  return [
    {
      queryKey: getShiftListKey({ teamId: team.id, interval: { start, end } }),
      read: () => theo.get(`${teamPath}/shifts?from=${start}&to=${end}`),
      // Shifts that start together have no defined order.
      normalize: (shifts) => new Set(shifts),
    },
    { queryKey: getMembersKey(team.id), read: () => theo.get(`${teamPath}/members`) },
    { queryKey: getConversationsKey(team.id), read: () => theo.get(`${teamPath}/conversations`) },
    ...[channel, direct].map((conversation) => ({
      queryKey: getMessagesKey(team.id, conversation.id),
      read: async () => ({ pages: [await listMessages(theo, conversation)], pageParams: [null] }),
    })),
  ];
}

/** The app's realtime client and event logic, over a query cache whose responses can be delayed. */
function startApp(viewer, reads) {
  const queryClient = new QueryClient();
  const client = createRealtimeClient(() => server.url, viewer, {
    onFrame: (frame) => applyTeamEvent(queryClient, frame, viewer.id),
    onTeamsChange: () => refreshQueries(queryClient),
  });
  let heldResponses = null;
  for (const { queryKey, read } of reads) {
    const queryFn = async () => {
      const data = await read();
      if (heldResponses) await new Promise((release) => heldResponses.push(release));
      return data;
    };
    new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
  }
  client.start();

  return {
    queryClient,
    client,
    reopenSocket() {
      client.stop();
      client.start();
    },
    startSlowRefetch() {
      heldResponses ??= [];
      void queryClient.refetchQueries();
    },
    releaseResponses() {
      heldResponses?.forEach((release) => release());
      heldResponses = null;
    },
  };
}

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(1000)),
  { minLength: 10, maxLength: 25 },
);

test("a snapshot plus the events after it equals a fresh read", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const fixture = await createChatTeam(server);
    const { admin, theo, priya } = fixture;
    const reads = listReads(fixture);
    const app = startApp(theo, reads);
    const scenario = { ...fixture, users: [admin, theo, priya], app };

    async function expectCacheToConverge() {
      for (const { queryKey, read, normalize = (data) => data } of reads) {
        const getState = () => ({
          data: normalize(app.queryClient.getQueryData(queryKey)),
          fetchCount: app.queryClient.isFetching(),
        });
        await expect
          .poll(getState, { interval: 5 })
          .toEqual({ data: normalize(await read()), fetchCount: 0 });
      }
    }

    try {
      for (const [name, choice] of steps) await OPERATIONS[name](scenario, choice);
      app.releaseResponses();
      app.reopenSocket();
      await expectCacheToConverge();
    } finally {
      app.client.stop();
    }
  });
  // Shrinking would repeat the polling timeout for every candidate.
  await fc.assert(property, { seed: 20270308, numRuns: 15, unbiased: true, endOnFailure: true });
}, 300_000);
