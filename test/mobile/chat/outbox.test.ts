import AsyncStorage from "@react-native-async-storage/async-storage";
import { restoreOutbox, sendDraft, sendOutgoingMessage } from "@/lib/chat/outbox";
import { createSessionClient } from "@/lib/realtime/session-client";
import { EMPTY_DRAFT, updateDraft, useChatStore } from "@/lib/state/chat-store";
import { useRealtimeStore } from "@/lib/state/realtime-store";
import { TEAM_CHANNEL } from "../support/memory-chat";
import { MEMBERS, SESSION, USER } from "../support/records";
import { configureTestServices } from "../support/services";

let chat, client;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ chat } = configureTestServices());
  client = createSessionClient(USER.id, SESSION.token);
  useRealtimeStore.setState({ client });
  useChatStore.setState({ ownerId: USER.id, outbox: [] });
  client.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  client.stop();
  jest.useRealTimers();
});

const getOutbox = () => useChatStore.getState().outbox;
const getStoredBodies = () => chat.listMessages().map(({ body }) => body);
const sendText = (body) => sendDraft(TEAM_CHANNEL.id, { ...EMPTY_DRAFT, body });

async function sendLostText(body) {
  chat.fault = "ignore";
  sendText(body);
  await jest.advanceTimersByTimeAsync(0);
  chat.fault = null;
}

async function reconnectSocket() {
  chat.closeSockets();
  await jest.advanceTimersByTimeAsync(500);
}

test("messages whose frames were lost are sent again, in order, after reconnecting", async () => {
  await sendLostText("One");
  await sendLostText("Two");
  await reconnectSocket();
  expect(getStoredBodies()).toEqual(["One", "Two"]);
  expect(getOutbox()).toEqual([]);
});

test("a message whose confirmation was lost is stored once", async () => {
  sendText("Once");
  await reconnectSocket();
  expect(getStoredBodies()).toEqual(["Once"]);
  expect(getOutbox()).toEqual([]);
});

test("after 30 seconds a message fails, and is sent only when the user retries", async () => {
  await sendLostText("Five minutes late");
  await jest.advanceTimersByTimeAsync(30_000);
  await reconnectSocket();
  expect(getOutbox()).toMatchObject([{ failureReason: "The connection was lost" }]);

  sendOutgoingMessage(getOutbox()[0]);
  await jest.advanceTimersByTimeAsync(0);
  expect(getStoredBodies()).toEqual(["Five minutes late"]);
});

test.each([
  ["file:///wall.jpg", { uri: "file:///wall.jpg" }],
  ["blob:http://127.0.0.1/wall", null],
])("a draft with the photo %s is restored with %j", async (uri, expectedPhoto) => {
  updateDraft(TEAM_CHANNEL.id, { body: "Next week", photo: { uri } });

  await restoreOutbox(USER.id);

  expect(useChatStore.getState().draftsByConversation[TEAM_CHANNEL.id]).toMatchObject({
    body: "Next week",
    photo: expectedPhoto,
  });
});

describe("state stored in format version 1", () => {
  const draft = { body: "Half-written", shiftId: null, photo: null };
  const message = {
    ...draft,
    id: "00000000-0000-4000-8000-0000000000d1",
    conversationId: TEAM_CHANNEL.id,
    createdAt: "2027-03-08T09:00:00.000Z",
    failureReason: null,
  };
  const state = {
    ownerId: USER.id,
    draftsByConversation: { [TEAM_CHANNEL.id]: draft },
    outbox: [message],
  };

  beforeEach(() => AsyncStorage.setItem("rotapin.chat", JSON.stringify({ version: 1, state })));

  test("opens with its interrupted message marked as failed", async () => {
    await restoreOutbox(USER.id);
    const outbox = [{ ...message, failureReason: "The connection was lost" }];
    expect(useChatStore.getState()).toEqual({ ...state, outbox });
  });

  test("is erased when another user signs in", async () => {
    await restoreOutbox(MEMBERS[1].userId);
    expect(await AsyncStorage.getItem("rotapin.chat")).not.toContain("Half-written");
  });
});
