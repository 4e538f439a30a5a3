import type { ServerContext } from "../../context";
import { readEventPages, type StoredEvent } from "../events/read";
import { BatchQueue } from "../batch-queue";
import type { Connection } from "./connection";
import { encodeTextFrame } from "./encode-frame";
import { createPacedTask } from "./paced-task";

/** Returns a function that gives the bytes due to one subscriber, shared wherever they are equal. */
function createBatchEncoder(events: StoredEvent[]) {
  const frames = events.map((event) => ({ event, bytes: encodeTextFrame(event.frame) }));
  const addressedUserIds = new Set(events.flatMap(({ audience }) => audience));
  const sharedBatches = new Map<number, Buffer>();

  function encodeBatch(userId: string, cursor: number) {
    const dueFrames = frames.filter(
      ({ event: { sequence, audience } }) =>
        sequence > cursor && (audience.length === 0 || audience.includes(userId)),
    );
    return Buffer.concat(dueFrames.map(({ bytes }) => bytes));
  }

  return (userId: string, cursor: number): Buffer => {
    if (addressedUserIds.has(userId)) return encodeBatch(userId, cursor);
    const batch = sharedBatches.get(cursor) ?? encodeBatch(userId, cursor);
    sharedBatches.set(cursor, batch);
    return batch;
  };
}

/**
 * Delivers each team's events to its subscribers exactly once and in order. Every subscriber has a
 * cursor, the last sequence handled for it, so live delivery and replay are the same operation.
 */
export class TeamFeeds {
  private readonly cursorsByTeam = new Map<string, Map<Connection, number>>();
  private readonly notifiedEventsByTeam = new Map<string, [StoredEvent, ...StoredEvent[]]>();
  private readonly readQueue: BatchQueue<string>;
  // A socket write costs about the same for one message as for several.
  private readonly scheduleDelivery = createPacedTask(() => this.deliverNotifiedEvents());

  constructor(
    private readonly context: ServerContext,
    private readonly onMembershipMissing: (connection: Connection) => void,
  ) {
    this.readQueue = new BatchQueue(context.logger, (teamIds) => this.readAndDeliver(teamIds));
  }

  subscribe(connection: Connection, teamId: string, cursor: number): void {
    const cursors = this.cursorsByTeam.get(teamId) ?? new Map<Connection, number>();
    this.cursorsByTeam.set(teamId, cursors.set(connection, cursor));
    connection.teamIds = connection.teamIds.concat(teamId);
  }

  unsubscribe(connection: Connection, teamId: string): void {
    const cursors = this.cursorsByTeam.get(teamId);
    cursors?.delete(connection);
    if (cursors?.size === 0) this.cursorsByTeam.delete(teamId);
    connection.teamIds = connection.teamIds.filter((id) => id !== teamId);
  }

  catchUp(connection: Connection, teamId: string, latestSequence: number): void {
    const cursor = this.cursorsByTeam.get(teamId)?.get(connection);
    if (cursor !== undefined && cursor < latestSequence) this.readQueue.add(teamId);
  }

  handleNotification({ teamId, event }: { teamId: string; event?: StoredEvent }): void {
    if (!this.cursorsByTeam.has(teamId)) return;
    if (!event) return this.readQueue.add(teamId);

    this.scheduleDelivery();
    const events = this.notifiedEventsByTeam.get(teamId);
    if (!events) this.notifiedEventsByTeam.set(teamId, [event]);
    else if (event.sequence === events[0].sequence + events.length) events.push(event);
    else this.readQueue.add(teamId);
  }

  stop(): Promise<void> {
    return this.readQueue.stop();
  }

  private deliverNotifiedEvents() {
    for (const [teamId, events] of this.notifiedEventsByTeam) {
      this.deliver(teamId, events[0].sequence - 1, events);
    }
    this.notifiedEventsByTeam.clear();
  }

  private async readAndDeliver(teamIds: string[]) {
    const requests = teamIds.flatMap((teamId) => {
      const cursors = this.cursorsByTeam.get(teamId);
      return cursors ? { teamId, afterSequence: Math.min(...cursors.values()) } : [];
    });
    for (const page of await readEventPages(this.context.pool, requests)) {
      const { teamId, afterSequence, latestSequence, events, memberIds } = page;
      this.deliver(teamId, afterSequence, events, new Set(memberIds));
      if ((events.at(-1)?.sequence ?? latestSequence) < latestSequence) this.readQueue.add(teamId);
    }
  }

  /**
   * Delivers the `events` that directly follow `afterSequence`. A removal always comes with
   * `memberIds`, so a removed member's cursor stops before it and no later event can reach them.
   */
  private deliver(
    teamId: string,
    afterSequence: number,
    events: StoredEvent[],
    memberIds?: Set<string>,
  ) {
    const cursors = this.cursorsByTeam.get(teamId);
    const lastEvent = events.at(-1);
    if (!cursors || !lastEvent) return;
    const getBatch = createBatchEncoder(events);
    for (const [connection, cursor] of cursors) {
      const { userId } = connection.session;
      if (memberIds && !memberIds.has(userId)) {
        this.onMembershipMissing(connection);
      } else if (cursor < afterSequence) {
        this.readQueue.add(teamId);
      } else if (cursor < lastEvent.sequence) {
        cursors.set(connection, lastEvent.sequence);
        const batch = getBatch(userId, cursor);
        if (batch.length > 0) connection.writeEncodedFrames(batch);
      }
    }
  }
}
