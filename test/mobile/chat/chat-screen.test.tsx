import { DEFAULT_PREFERENCES } from "@rotapin/core/schemas/preferences";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createMemoryApi } from "../support/memory-api";
import { renderApp, setAppState } from "../support/render-app";

async function launchApp(preferences = {}) {
  const api = createMemoryApi();
  api.routes["GET /me/preferences"] = () => ({ ...DEFAULT_PREFERENCES, ...preferences });
  const services = await renderApp({ api });
  await waitFor(() => expect(services.chat.countOpenSockets()).toBe(1));
  return services;
}

async function openChatTab() {
  fireEvent.press(screen.getByRole("tab", { name: /Chat/ }));
  await screen.findByText("No messages yet");
}

const receiveMessage = (chat, body) => act(async () => chat.postMessage({ body }));

test("a typed message is sent and comes back in the conversation", async () => {
  await launchApp();
  await openChatTab();
  fireEvent.changeText(screen.getByLabelText("Message the team"), "On my way");
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Send" })));
  expect(await screen.findByTestId("chat-message")).toHaveTextContent(/On my way/);
});

test("a dropped socket disables the composer and keeps its text", async () => {
  const { chat } = await launchApp();
  await openChatTab();
  fireEvent.changeText(screen.getByLabelText("Message the team"), "Half-written");
  chat.fault = "refuse";
  await act(async () => chat.closeSockets());

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  expect(screen.getByDisplayValue("Half-written")).toBeDisabled();
});

test("the socket closes in the background and catches up on return", async () => {
  const { chat } = await launchApp();
  await openChatTab();
  await setAppState("background");
  expect(chat.countOpenSockets()).toBe(0);

  chat.postMessage({ body: "While you were away" });
  await setAppState("active");
  expect(await screen.findByText("While you were away")).toBeOnTheScreen();
});

describe("a notification", () => {
  test("shows for a message outside the open conversation", async () => {
    const { chat, notifier } = await launchApp();
    await receiveMessage(chat, "Who has the keys?");
    expect(notifier.alerts).toMatchObject([
      { kind: "message", title: "Theo Brask · Larkfield Café", body: "Who has the keys?" },
    ]);
  });

  test("opens its conversation when tapped", async () => {
    const { chat, notifier } = await launchApp();
    await receiveMessage(chat, "Who has the keys?");
    await act(() => notifier.tap(notifier.alerts[0]));
    expect(await screen.findByText("Who has the keys?")).toBeOnTheScreen();
  });

  test("does not show for the open conversation", async () => {
    const { chat, notifier } = await launchApp();
    await openChatTab();
    await receiveMessage(chat, "Who has the keys?");
    expect(notifier.alerts).toEqual([]);
  });

  test("does not show when chat notifications are off", async () => {
    const { chat, notifier } = await launchApp({ notifyChat: false });
    await receiveMessage(chat, "Who has the keys?");
    expect(notifier.alerts).toEqual([]);
  });

  test("does not show for a message that is replayed on return", async () => {
    const { chat, notifier } = await launchApp();
    await setAppState("background");
    chat.postMessage({ body: "Replayed" });
    await setAppState("active");
    await receiveMessage(chat, "Live");
    expect(notifier.alerts).toMatchObject([{ body: "Live" }]);
  });
});
