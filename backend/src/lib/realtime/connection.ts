import type { Duplex } from "node:stream";
import { CloseCode, type ServerFrame } from "@rotapin/core/schemas/frames";
import { WebSocket } from "ws";
import type { ActiveSession } from "../auth/sessions";
import { encodeTextFrame } from "./encode-frame";

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** One authenticated socket. */
export class Connection {
  teamIds: string[] = [];
  isAwaitingPong = false;
  /** Settles once every frame received so far has been handled. */
  pendingFrames: Promise<void> = Promise.resolve();

  constructor(
    readonly session: ActiveSession,
    readonly webSocket: WebSocket,
    /** The stream under `webSocket`. Without compression `ws` queues nothing, so order is kept. */
    private readonly stream: Duplex,
  ) {}

  get isOpen(): boolean {
    return this.webSocket.readyState === WebSocket.OPEN;
  }

  /** Drops a reader that is too far behind; it catches up after reconnecting. */
  writeEncodedFrames(bytes: Buffer): void {
    if (!this.isOpen) return;
    if (this.stream.writableLength > MAX_BUFFERED_BYTES) this.webSocket.terminate();
    else this.stream.write(bytes);
  }

  sendFrame(frame: ServerFrame): void {
    this.writeEncodedFrames(encodeTextFrame(JSON.stringify(frame)));
  }

  closeAsUnauthorized(): void {
    this.webSocket.close(CloseCode.unauthorized, "Session is no longer valid");
  }

  /** Sends a protocol ping, or drops the socket if the previous one was not answered. */
  checkLiveness(): void {
    if (this.isAwaitingPong) return this.webSocket.terminate();
    this.isAwaitingPong = true;
    this.webSocket.ping();
  }
}
