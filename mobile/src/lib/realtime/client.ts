import {
  CloseCode,
  RESUME_PARAMETER,
  serverFrameSchema,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
  type TeamSequences,
} from "@rotapin/core/schemas/frames";
import { parseJson } from "@rotapin/core/text/json";
import type { ChatSocket, SocketHandlers } from "./transport";

const PING_AFTER_IDLE_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const BASE_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** "connecting" lasts only for the first attempt; retries after a failure are "offline". */
export type ConnectionStatus = "connecting" | "connected" | "offline" | "stopped";

interface RealtimeClientOptions {
  openSocket(path: string, handlers: SocketHandlers): ChatSocket;
  onFrame(frame: ServerFrame): void;
  /** The user joined or left a team, or this is the first connection, so events were missed. */
  onTeamsChange(): void;
  onStatusChange(status: ConnectionStatus): void;
  onUnauthorized(): void;
}

/** Keeps a socket open, and resumes each team's events from the last one received. */
export class RealtimeClient {
  private socket: ChatSocket | null = null;
  private isSubscribed = false;
  private failureCount = 0;
  private cursors: TeamSequences = {};
  private sequencesAtSubscription: TeamSequences = {};
  /** The one pending step: the next ping, a response timeout or the next connection attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RealtimeClientOptions) {}

  start(): void {
    this.options.onStatusChange("connecting");
    this.connect();
  }

  /** Closes the socket and keeps the cursors, so that `start` catches up. */
  stop(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = null;
    this.isSubscribed = false;
    socket?.close();
    this.options.onStatusChange("stopped");
  }

  /** Does nothing without a connection; the caller sends again once it is "connected". */
  sendFrame(frame: ClientFrame): void {
    if (this.isSubscribed) this.socket?.send(JSON.stringify(frame));
  }

  /** True for an event that happened before this connection opened. */
  isReplayed({ teamId, sequence }: { teamId: string; sequence: number }): boolean {
    return sequence <= (this.sequencesAtSubscription[teamId] ?? 0);
  }

  private setTimer(delayMs: number, callback: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private connect() {
    const query = `${RESUME_PARAMETER}=${encodeURIComponent(JSON.stringify(this.cursors))}`;
    // A socket can still report events after it was replaced.
    const socket = this.options.openSocket(`${SOCKET_PATH}?${query}`, {
      onMessage: (text) => {
        if (this.socket === socket) this.handleMessage(text);
      },
      onClose: (code) => {
        if (this.socket === socket) this.handleFailure(code);
      },
    });
    this.socket = socket;
    this.awaitResponse();
  }

  private awaitResponse() {
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.handleFailure());
  }

  private handleFailure(closeCode?: number) {
    this.stop();
    this.options.onStatusChange("offline");
    if (closeCode === CloseCode.unauthorized) return this.options.onUnauthorized();
    const delayMs =
      closeCode === CloseCode.rateLimited
        ? MAX_RECONNECT_DELAY_MS
        : Math.min(BASE_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // Jitter keeps the clients of a restarted server from returning all at once.
    this.setTimer((delayMs * (1 + Math.random())) / 2, () => this.connect());
  }

  private handleMessage(text: string) {
    this.setTimer(PING_AFTER_IDLE_MS, () => {
      this.awaitResponse();
      this.sendFrame({ type: "ping" });
    });
    // A newer server may send frame types that this release does not know.
    const frame = serverFrameSchema.safeParse(parseJson(text)).data;
    if (!frame) return;
    if (frame.type === "subscribed") return this.handleSubscription(frame.sequences);
    if ("teamId" in frame) this.cursors[frame.teamId] = frame.sequence;
    this.options.onFrame(frame);
  }

  private handleSubscription(sequences: TeamSequences) {
    const previousCursors = this.cursors;
    const entries = Object.entries(sequences);
    this.cursors = Object.fromEntries(
      entries.map(([teamId, sequence]) => [teamId, previousCursors[teamId] ?? sequence]),
    );
    this.sequencesAtSubscription = sequences;
    const hasSameTeams =
      entries.length === Object.keys(previousCursors).length &&
      entries.every(([teamId]) => teamId in previousCursors);
    if (!hasSameTeams) this.options.onTeamsChange();

    if (this.isSubscribed) return;
    this.isSubscribed = true;
    this.failureCount = 0;
    this.options.onStatusChange("connected");
  }
}
