import { beforeEach, describe, expect, test } from "vitest";
import { createUser } from "../../support/factories";
import { openSocket, sendMessage } from "../../support/socket-client";
import { setUpTestServer } from "../../support/test-server";
import { createChatTeam, listMessages } from "../../support/chat";

const server = setUpTestServer();
let team, admin, theo, priya, channel, direct;

beforeEach(async () => {
  ({ team, admin, theo, priya, channel, direct } = await createChatTeam(server));
});

const requestDelete = (user, message) => user.request("DELETE", `/messages/${message.id}`);
const requestReport = (user, message, reason?) =>
  user.request("POST", `/messages/${message.id}/reports`, { reason });
const listReports = () => admin.get(`/teams/${team.id}/message-reports`);

async function getReplayedText(user) {
  const socket = await openSocket(server, user, { after: { [team.id]: 0 } });
  await socket.sendMessage(channel, "End of replay");
  return JSON.stringify(socket.frames);
}

describe("deleting a message", () => {
  test("leaves an empty placeholder", async () => {
    await requestDelete(theo, await sendMessage(server, theo, channel, "Oops"));
    expect(await listMessages(priya, channel)).toMatchObject([{ body: "", isDeleted: true }]);
  });

  test("removes its text from replayed events", async () => {
    await requestDelete(theo, await sendMessage(server, theo, channel, "Oops"));
    expect(await getReplayedText(priya)).not.toContain("Oops");
  });

  test("in the team channel is allowed to an admin but not to another member", async () => {
    const message = await sendMessage(server, theo, channel, "Rude");
    expect((await requestDelete(priya, message)).status).toBe(403);
    expect((await requestDelete(admin, message)).status).toBe(200);
  });

  test("in a direct conversation is allowed to an admin only once it is reported", async () => {
    const message = await sendMessage(server, theo, direct, "Rude");
    expect((await requestDelete(admin, message)).status).toBe(403);
    await requestReport(priya, message);
    expect((await requestDelete(admin, message)).status).toBe(200);
    expect(await listReports()).toEqual([]);
  });
});

describe("reporting a message", () => {
  test("lists it for admins once, with every reason", async () => {
    const message = await sendMessage(server, admin, channel, "Rude");
    await requestReport(priya, message, "Insulting");
    await requestReport(theo, message);
    expect(await listReports()).toMatchObject([
      {
        message: { id: message.id, body: "Rude" },
        reports: [
          { reporterName: "Priya Nandal", reason: "Insulting" },
          { reporterName: "Theo Brask", reason: null },
        ],
      },
    ]);
  });

  test("cannot be used by an admin to read a direct message", async () => {
    const message = await sendMessage(server, theo, direct, "Private");
    expect((await requestReport(admin, message)).status).toBe(403);
  });

  test("can be dismissed, which keeps the message", async () => {
    const message = await sendMessage(server, theo, channel, "Harmless");
    await requestReport(priya, message);
    await admin.delete(`/messages/${message.id}/reports`);
    expect(await listReports()).toEqual([]);
    expect(await listMessages(priya, channel)).toMatchObject([{ body: "Harmless" }]);
  });
});

describe("blocking a person", () => {
  beforeEach(() => priya.put(`/me/blocks/${theo.id}`));

  test("stops direct messages both ways", async () => {
    expect((await sendMessage(server, theo, direct, "Hi")).code).toBe("BLOCKED");
    expect((await sendMessage(server, priya, direct, "Hi")).code).toBe("BLOCKED");
  });

  test("does not affect the team channel", async () => {
    expect((await sendMessage(server, theo, channel, "Hi")).type).toBe("message");
  });

  test("is listed only for the blocker", async () => {
    expect(await priya.get("/me/blocks")).toEqual([{ userId: theo.id, displayName: "Theo Brask" }]);
    expect(await theo.get("/me/blocks")).toEqual([]);
  });

  test("can be undone", async () => {
    await priya.delete(`/me/blocks/${theo.id}`);
    expect((await sendMessage(server, theo, direct, "Hi")).type).toBe("message");
  });

  test("is refused for someone outside my teams", async () => {
    const outsider = await createUser(server);
    expect((await priya.request("PUT", `/me/blocks/${outsider.id}`)).status).toBe(403);
  });
});

test("deleting an account erases its messages, also in a team that it had left", async () => {
  await sendMessage(server, theo, channel, "Personal");
  await theo.post(`/teams/${team.id}/leave`);
  await theo.delete("/me");
  expect(await listMessages(priya, channel)).toEqual([]);
  expect(await getReplayedText(priya)).not.toContain("Personal");
});
