import { CloseCode, type TeamSequences } from "@rotapin/core/schemas/frames";
import type { ServerContext } from "../../context";
import { BatchQueue } from "../batch-queue";
import type { Connection } from "./connection";
import { readJoinSequence, readSessionTeams } from "./session-teams";
import { TeamFeeds } from "./team-feeds";

const MAX_CONNECTIONS_PER_USER = 50;
const MAX_REPLAYED_EVENTS = 500;

/** This process's open connections. It keeps their subscriptions equal to their memberships. */
export class ConnectionRegistry {
  readonly feeds: TeamFeeds;
  private readonly connectionsByUser = new Map<string, Connection[]>();
  private readonly refreshQueue: BatchQueue<Connection>;

  constructor(private readonly context: ServerContext) {
    this.feeds = new TeamFeeds(context, (connection) => this.refresh([connection]));
    this.refreshQueue = new BatchQueue(context.logger, (batch) => this.refreshBatch(batch));
  }

  listAll(): Connection[] {
    return [...this.connectionsByUser.values()].flat();
  }

  listByUser(userId: string): Connection[] {
    return this.connectionsByUser.get(userId) ?? [];
  }

  /** Subscribes a new connection from `resumeSequences` or, by default, from the latest events. */
  add(connection: Connection, latestSequences: TeamSequences, resumeSequences?: TeamSequences) {
    const { userId } = connection.session;
    const connections = this.listByUser(userId);
    const oldestExcess = connections.at(-MAX_CONNECTIONS_PER_USER);
    oldestExcess?.webSocket.close(CloseCode.rateLimited, "Too many connections");
    this.connectionsByUser.set(userId, connections.concat(connection));

    if (resumeSequences) connection.sendFrame({ type: "subscribed", sequences: latestSequences });
    for (const [teamId, sequence] of Object.entries(latestSequences)) {
      const cursor = resumeSequences?.[teamId] ?? sequence;
      const canReplay = cursor <= sequence && sequence - cursor <= MAX_REPLAYED_EVENTS;
      if (!canReplay) connection.sendFrame({ type: "team.invalidated", teamId, sequence });
      this.feeds.subscribe(connection, teamId, canReplay ? cursor : sequence);
    }
    // Notifications sent during the handshake did not find this connection.
    this.refresh([connection]);
  }

  remove(connection: Connection): void {
    const { userId } = connection.session;
    const remaining = this.listByUser(userId).filter((other) => other !== connection);
    if (remaining.length > 0) this.connectionsByUser.set(userId, remaining);
    else this.connectionsByUser.delete(userId);
    for (const teamId of connection.teamIds) this.feeds.unsubscribe(connection, teamId);
  }

  /** Rereads each connection's session, teams and event numbers, and acts on any difference. */
  refresh(connections: Connection[]): void {
    for (const connection of connections) this.refreshQueue.add(connection);
  }

  closeSession(sessionId: string): void {
    for (const connection of this.listAll()) {
      if (connection.session.sessionId === sessionId) connection.closeAsUnauthorized();
    }
  }

  async stop(): Promise<void> {
    await Promise.all([this.refreshQueue.stop(), this.feeds.stop()]);
  }

  private async refreshBatch(connections: Connection[]) {
    const sessionIds = connections.map(({ session }) => session.sessionId);
    const sequencesBySession = await readSessionTeams(this.context, sessionIds);
    for (const connection of connections) {
      const sequences = sequencesBySession.get(connection.session.sessionId);
      if (sequences) await this.updateSubscriptions(connection, sequences);
      else connection.closeAsUnauthorized();
    }
  }

  private async updateSubscriptions(connection: Connection, sequences: TeamSequences) {
    const { teamIds, session } = connection;
    const leftTeamIds = teamIds.filter((teamId) => !(teamId in sequences));
    const joinCursors = new Map<string, number>();
    for (const teamId of Object.keys(sequences).filter((id) => !teamIds.includes(id))) {
      joinCursors.set(teamId, await readJoinSequence(this.context, teamId, session.userId));
    }
    if (!connection.isOpen) return;

    for (const teamId of leftTeamIds) this.feeds.unsubscribe(connection, teamId);
    for (const [teamId, cursor] of joinCursors) this.feeds.subscribe(connection, teamId, cursor);
    if (leftTeamIds.length > 0 || joinCursors.size > 0) {
      connection.sendFrame({ type: "subscribed", sequences });
    }
    for (const [teamId, sequence] of Object.entries(sequences)) {
      this.feeds.catchUp(connection, teamId, sequence);
    }
  }
}
