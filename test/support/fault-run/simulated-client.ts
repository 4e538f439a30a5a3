import assert from "node:assert/strict";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { removeTeamData } from "../../../mobile/src/lib/queries/shift-cache";
import { applyTeamEvent } from "../../../mobile/src/lib/realtime/apply-event";
import { refreshQueries } from "../../../mobile/src/lib/queries/query-updates";
import { createApiClient } from "../api-client";
import { createRealtimeClient } from "../realtime-client";
import { buildCachedReads } from "./cached-reads";
import { retryUntilSuccess } from "./polling";

// A fault rarely falls between a commit and its response, so clients also discard some responses.
const RESPONSE_LOSS_RATE = 0.05;

/**
 * One member's app: its own realtime client and event logic over a query cache. The responses to
 * writes are not applied to the cache, so only events keep it current.
 */
export class SimulatedClient {
  queryClient = new QueryClient();
  /** Send frames that await a reply, by message id. */
  outbox = new Map();
  repliesByMessageId = new Map();
  failedRequestCount = 0;

  constructor({ cluster, user, team, channel, random, signal }) {
    Object.assign(this, { cluster, user, team, channel, random, signal });
    this.reads = buildCachedReads(this);
    this.realtime = createRealtimeClient(() => this.pickServerUrl(), user, {
      onFrame: (frame) => this.handleFrame(frame),
      onTeamsChange: () => refreshQueries(this.queryClient),
      onStatusChange: (status) => {
        if (status === "connected") this.outbox.forEach((frame) => this.realtime.sendFrame(frame));
      },
    });
  }

  start() {
    this.openTeam();
    this.realtime.start();
  }

  stop() {
    this.realtime.stop();
    this.closeTeam();
  }

  openTeam() {
    this.unsubscribers = Object.values(this.reads).map(({ queryKey, queryFn }) =>
      new QueryObserver(this.queryClient, { queryKey, queryFn }).subscribe(() => {}),
    );
  }

  closeTeam() {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    removeTeamData(this.queryClient, this.team.id);
  }

  getCached(readName) {
    return this.queryClient.getQueryData(this.reads[readName].queryKey);
  }

  pickServerUrl() {
    return this.random.pickItem(this.cluster.servers).url;
  }

  /** Resolves to null if the outcome is unknown: a server error, or no response. */
  async requestOnce(method, path, body?, headers?) {
    const response = await createApiClient(this.pickServerUrl(), this.user.token)
      .request(method, path, body, headers)
      .catch(() => null);
    if (response?.status < 500)
      return this.random.nextBoolean(RESPONSE_LOSS_RATE) ? null : response;
    this.failedRequestCount += 1;
    return null;
  }

  /** Repeats a request until a server accepts or refuses it. */
  requestWithRetries(method, path, body?, headers?) {
    return retryUntilSuccess(async () => {
      const response = await this.requestOnce(method, path, body, headers);
      assert(response, `${method} ${path} got no response below status 500`);
      return response;
    }, this.signal);
  }

  async get(path) {
    const { status, data } = await this.requestWithRetries("GET", path);
    assert.equal(status, 200, `GET ${path} returned status ${status}`);
    return data;
  }

  /** Resolves to the reply frame. A message that met a database failure is sent again. */
  sendMessage(frame) {
    const { messageId } = frame;
    return retryUntilSuccess(() => {
      const reply = this.repliesByMessageId.get(messageId);
      if (reply && reply.code !== "UNAVAILABLE") return reply;
      if (!this.outbox.has(messageId)) {
        this.outbox.set(messageId, frame);
        this.realtime.sendFrame(frame);
      }
      throw new Error(`Message ${messageId} got no reply`);
    }, this.signal);
  }

  handleFrame(frame) {
    if ("teamId" in frame) applyTeamEvent(this.queryClient, frame, this.user.id);
    const messageId = frame.messageId ?? frame.id;
    if (this.outbox.delete(messageId)) this.repliesByMessageId.set(messageId, frame);
  }
}
