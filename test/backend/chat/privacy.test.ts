import { apiRouter } from "@rotapin/backend/routes/index";
import { expect, test } from "vitest";
import { addMember, createShift, createTeam, getTeamDate } from "../../support/factories";
import {
  getTeamChannel,
  openDirectConversation,
  openSocket,
  sendMessage,
} from "../../support/socket-client";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

const PHONE_NUMBER = "+447400123456";

/** Makes `author` appear in every kind of record. Returns the records, as `viewer` got them. */
async function createActivity({ team, viewer, author }) {
  const channel = await getTeamChannel(viewer, team);
  const direct = await openDirectConversation(viewer, team, author);
  const shift = await createShift(viewer, team, { assignee: author });
  await author.patch(`/shifts/${shift.id}`, { version: 1, notes: "Edited" });
  const request = await author.post("/swaps", { type: "cover", shiftId: shift.id });
  const date = getTeamDate(team, 3);
  await author.post(`/teams/${team.id}/time-off`, { startDate: date, endDate: date });
  await sendMessage(server, author, channel, "Hello", { shiftId: shift.id });
  const message = await sendMessage(server, author, direct, "Hello");
  await viewer.post(`/messages/${message.id}/reports`, {});
  const [block] = await viewer.put(`/me/blocks/${author.id}`);
  const offer = await viewer.post(`/swaps/${request.id}/offer`);
  await author.patch("/me", { displayName: "Renamed" });
  return [channel, direct, shift, message, block, offer];
}

/** Requests every GET route with every id. `/me` is omitted: it is the viewer's own record. */
async function readEveryRoute(viewer, team, ids) {
  const [startDate, endDate] = [getTeamDate(team, -7), getTeamDate(team, 7)];
  const range = { startDate, endDate, from: `${startDate}T00:00:00Z`, to: `${endDate}T00:00:00Z` };
  const paths = apiRouter.routes
    .filter(({ method, path }) => method === "GET" && path !== "/me")
    .flatMap(({ path }) => ids.map((id) => path.replace(":id", id)));
  const responses = [];
  for (const path of new Set(paths)) {
    responses.push({
      path,
      ...(await viewer.request("GET", `${path}?${new URLSearchParams(range)}`)),
    });
  }
  return responses;
}

test("no reply or frame that an admin can get contains a teammate's contact", async () => {
  const { team, admin: viewer } = await createTeam(server);
  const liveSocket = await openSocket(server, viewer);
  const authors = [
    await addMember(server, team, "Theo Brask"),
    await addMember(server, team, "Priya Nandal", PHONE_NUMBER),
  ];
  const records = [team];
  for (const author of authors) records.push(...(await createActivity({ team, viewer, author })));

  const replaySocket = await openSocket(server, viewer, { after: { [team.id]: 0 } });
  const { id } = await replaySocket.sendMessage(await getTeamChannel(viewer, team), "Last");
  await liveSocket.waitForFrame({ id });
  const responses = await readEveryRoute(
    viewer,
    team,
    records.flatMap((record) => record.id ?? []),
  );
  expect(responses.filter(({ status }) => status === 200).length).toBeGreaterThan(25);
  expect(replaySocket.frames.length).toBeGreaterThan(25);

  // "@" also finds the generated address of an account that signs in by phone.
  const contactPattern = new RegExp(`@|${PHONE_NUMBER.slice(3)}|authSubject|phoneNumber`);
  const received = [...records, ...responses, ...liveSocket.frames, ...replaySocket.frames];
  expect(received.filter((item) => contactPattern.test(JSON.stringify(item)))).toEqual([]);
});
