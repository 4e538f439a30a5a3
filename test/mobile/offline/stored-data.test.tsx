import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen, waitFor } from "@testing-library/react-native";
import { App } from "@/App";
import { useChatStore } from "@/lib/state/chat-store";
import { TEAM_CHANNEL } from "../support/memory-chat";
import { SESSION } from "../support/records";
import { waitForIdleQueries } from "../support/render-app";
import { configureTestServices } from "../support/services";
import storedDataVersion1 from "./stored-data-v1.json";

describe("an offline launch with data stored in format version 1", () => {
  beforeEach(async () => {
    const { api, chat, tokenStore } = configureTestServices();
    api.fault = "dropRequest";
    chat.fault = "refuse";
    await tokenStore.setToken(SESSION.token);
    await AsyncStorage.multiSet(
      Object.entries(storedDataVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    render(<App />);
    await screen.findByText("My shifts only");
    await waitForIdleQueries();
  });

  test("shows the cached next shift", () => {
    expect(screen.getByTestId("next-shift")).toHaveTextContent(/10:00 AM – 6:00 PM/);
  });

  test("keeps chat drafts and unsent messages", async () => {
    await waitFor(() =>
      expect(useChatStore.getState()).toMatchObject({
        draftsByConversation: { [TEAM_CHANNEL.id]: { body: "Who has the keys?" } },
        outbox: [{ body: "On my way" }],
      }),
    );
  });

  test("offers the pending invite", async () => {
    expect(await screen.findByText(/HJKMNP/)).toBeOnTheScreen();
  });
});
