import { randomUUID } from "node:crypto";
import { createBlankImage } from "../canned-roster-reader";
import { getTeamChannel, openDirectConversation, sendMessage } from "../socket-client";
import { ADMIN, OWNER, OWNER_AND_ADMIN, SIGNED_IN_USERS, TEAM_MEMBERS } from "./callers";
import { buildTeamInput } from "./teams";

const DIRECT_PARTICIPANTS = ["teammate", "member"];

const getChannel = ({ team, member }) => getTeamChannel(member, team);

const getDirectConversation = ({ team, member, teammate }) =>
  openDirectConversation(member, team, teammate);

/** Never pairs the two direct participants, so that a block does not affect other cases. */
const getPeerId = ({ admin, member }, caller) => (caller === admin ? member.id : admin.id);

const buildPeerInput = (fixture, caller) => ({ params: { id: getPeerId(fixture, caller) } });

async function createPhotoFile() {
  return new File([await createBlankImage().jpeg().toBuffer()], "photo.jpg");
}

async function prepareTextMessage(fixture, getConversation = getChannel) {
  const conversation = await getConversation(fixture);
  const { id } = await sendMessage(fixture.server, fixture.member, conversation, "Running late");
  return { params: { id } };
}

export async function preparePhotoMessage(fixture, getConversation = getChannel) {
  const conversation = await getConversation(fixture);
  const form = new FormData();
  form.append("file", await createPhotoFile());
  const { id } = await fixture.member.post(`/conversations/${conversation.id}/photos`, form);
  return { params: { id } };
}

async function prepareReportedMessage(fixture) {
  const { params } = await prepareTextMessage(fixture);
  await fixture.teammate.post(`/messages/${params.id}/reports`, { reason: "Rude" });
  return { params };
}

/** The routes whose callers depend on the kind of conversation. `member` writes each message. */
function buildConversationCases({ variant, getConversation, readers, deleters }) {
  async function prepareConversation(fixture) {
    await prepareTextMessage(fixture, getConversation);
    return { params: { id: (await getConversation(fixture)).id } };
  }
  return [
    {
      route: "GET /conversations/{id}/messages",
      allowedCallers: readers,
      prepare: async (fixture) => ({
        ...(await prepareConversation(fixture)),
        query: { before: 1_000_000 },
      }),
    },
    {
      route: "POST /conversations/{id}/read",
      allowedCallers: readers,
      prepare: async (fixture) => ({
        ...(await prepareConversation(fixture)),
        body: { sequence: 1_000_000 },
      }),
    },
    {
      route: "POST /conversations/{id}/photos",
      unverifiedIdFields: ["form.messageId"],
      allowedCallers: readers,
      prepare: async (fixture) => ({
        params: { id: (await getConversation(fixture)).id },
        form: { file: await createPhotoFile(), body: "Next week", messageId: randomUUID() },
      }),
    },
    {
      route: "GET /messages/{id}/photo",
      allowedCallers: readers,
      prepare: async (fixture) => ({
        ...(await preparePhotoMessage(fixture, getConversation)),
        query: { size: "full" },
      }),
    },
    {
      route: "DELETE /messages/{id}",
      allowedCallers: deleters,
      prepare: (fixture) => prepareTextMessage(fixture, getConversation),
    },
    {
      route: "POST /messages/{id}/reports",
      allowedCallers: readers.filter((callerName) => callerName !== "member"),
      deniedStatuses: { member: 400 },
      prepare: async (fixture) => ({
        ...(await prepareTextMessage(fixture, getConversation)),
        body: { reason: "Rude" },
      }),
    },
  ].map((routeCase) => ({ ...routeCase, variant }));
}

export const chatCases = [
  ...buildConversationCases({
    variant: "team",
    getConversation: getChannel,
    readers: TEAM_MEMBERS,
    deleters: OWNER_AND_ADMIN,
  }),
  ...buildConversationCases({
    variant: "direct",
    getConversation: getDirectConversation,
    readers: DIRECT_PARTICIPANTS,
    deleters: OWNER,
  }),
  {
    route: "GET /teams/{id}/conversations",
    allowedCallers: TEAM_MEMBERS,
    async prepare(fixture) {
      await prepareTextMessage(fixture, getDirectConversation);
      return buildTeamInput(fixture);
    },
  },
  {
    route: "POST /teams/{id}/conversations",
    allowedCallers: TEAM_MEMBERS,
    prepare: (fixture, caller) => ({
      ...buildTeamInput(fixture),
      body: { userId: getPeerId(fixture, caller) },
    }),
  },
  {
    route: "DELETE /messages/{id}/reports",
    allowedCallers: ADMIN,
    prepare: prepareReportedMessage,
  },
  {
    route: "GET /teams/{id}/message-reports",
    allowedCallers: ADMIN,
    async prepare(fixture) {
      await prepareReportedMessage(fixture);
      return buildTeamInput(fixture);
    },
  },
  {
    route: "GET /me/blocks",
    allowedCallers: SIGNED_IN_USERS,
    async prepare({ admin, member }) {
      await admin.put(`/me/blocks/${member.id}`);
      return {};
    },
  },
  { route: "PUT /me/blocks/{id}", allowedCallers: TEAM_MEMBERS, prepare: buildPeerInput },
  {
    route: "DELETE /me/blocks/{id}",
    unverifiedIdFields: ["params.id"],
    allowedCallers: SIGNED_IN_USERS,
    prepare: buildPeerInput,
  },
];
