import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";
import { createUser } from "../../support/factories";
import { openSocket } from "../../support/socket-client";
import { setUpTestServer } from "../../support/test-server";
import { createChatTeam, listMessages } from "../../support/chat";

const server = setUpTestServer();
let admin, theo, priya, channel, direct;

beforeEach(async () => {
  ({ admin, theo, priya, channel, direct } = await createChatTeam(server));
});

const photoBytes = await sharp({
  create: { width: 1200, height: 900, channels: 3, background: "white" },
})
  .withExif({ IFD0: { Artist: "Theo Brask" } })
  .jpeg()
  .toBuffer();

function postPhoto(conversation, { bytes = photoBytes, ...fields } = {}) {
  const form = new FormData();
  form.set("file", new File([bytes], "photo.jpg", { type: "image/jpeg" }));
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return theo.request("POST", `/conversations/${conversation.id}/photos`, form);
}

const fetchPhoto = (user, message, query = "") =>
  fetch(`${server.url}/messages/${message.id}/photo${query}`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
const readMetadata = async (response) => sharp(await response.arrayBuffer()).metadata();

test("a member's photo reaches teammates with its size and text", async () => {
  const socket = await openSocket(server, priya);
  await postPhoto(channel, { body: "Next\nweek" });
  expect(await socket.waitForFrame({ type: "message" })).toMatchObject({
    body: "Next\nweek",
    photo: { width: 1200, height: 900 },
  });
});

test("a stored photo has no EXIF data", async () => {
  const { data: message } = await postPhoto(channel);
  const { width, exif } = await readMetadata(await fetchPhoto(priya, message));
  expect({ width, exif }).toEqual({ width: 1200, exif: undefined });
});

test("the preview is scaled down", async () => {
  const { data: message } = await postPhoto(channel);
  expect((await readMetadata(await fetchPhoto(priya, message, "?size=preview"))).width).toBe(720);
});

test("only participants can fetch a direct photo", async () => {
  const { data: message } = await postPhoto(direct);
  expect((await fetchPhoto(priya, message)).status).toBe(200);
  expect((await fetchPhoto(admin, message)).status).toBe(403);
  expect((await fetchPhoto(await createUser(server), message)).status).toBe(403);
});

test("an admin can fetch a reported direct photo", async () => {
  const { data: message } = await postPhoto(direct);
  await priya.post(`/messages/${message.id}/reports`, {});
  expect((await fetchPhoto(admin, message)).status).toBe(200);
});

test("deleting the message deletes its photo", async () => {
  const { data: message } = await postPhoto(channel);
  await theo.delete(`/messages/${message.id}`);
  expect((await fetchPhoto(theo, message)).status).toBe(404);
});

test("a retried upload stores one message", async () => {
  const messageId = randomUUID();
  await postPhoto(channel, { messageId });
  const { data: message } = await postPhoto(channel, { messageId });
  expect(await listMessages(priya, channel)).toEqual([message]);
});

test("a file that is not a photo is refused", async () => {
  expect((await postPhoto(channel, { bytes: Buffer.from("<svg/>") })).status).toBe(415);
});
