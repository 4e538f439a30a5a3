import type { AxiosInstance } from "axios";
import type { Notifier } from "@/lib/notifications/notifier";
import type { SocketOpener } from "@/lib/realtime/transport";

export interface TokenStore {
  /** Rejects when the store is unavailable, which does not mean that the user is signed out. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** The dependencies that the entry point hands to the app. Tests hand in stand-ins. */
interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  httpClient: AxiosInstance;
  notifier: Notifier;
  openSocket: SocketOpener;
  tokenStore: TokenStore;
}

// Held at module scope instead of in React context because background tasks run without a tree.
let configuredServices: Services | null = null;

export function configureServices(services: Services): void {
  configuredServices = services;
}

export function getServices(): Services {
  if (!configuredServices) throw new Error("getServices was called before configureServices");
  return configuredServices;
}
