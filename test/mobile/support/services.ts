import { create as createHttpClient } from "axios";
import { configureServices } from "@/lib/services";
import { createMemoryApi } from "./memory-api";
import { createMemoryChat } from "./memory-chat";
import { createMemoryNotifier } from "./memory-notifier";

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    clearToken: async () => void (storedToken = null),
  };
}

/** Hands stand-ins to the app, as its entry point hands in the device's services. */
export function configureTestServices({ api = createMemoryApi(), ...overrides } = {}) {
  const chat = createMemoryChat();
  Object.assign(api.routes, chat.routes);
  const services = {
    apiUrl: "http://127.0.0.1",
    httpClient: createHttpClient({ adapter: api.handleRequest }),
    tokenStore: createMemoryTokenStore(),
    notifier: createMemoryNotifier(),
    openSocket: chat.openSocket,
    ...overrides,
  };
  configureServices(services);
  return { api, chat, ...services };
}
