import type { EventFrame } from "@rotapin/core/schemas/frames";

/** `isReplayed` is true for an event that happened while the socket was closed. */
type TeamEventListener = (event: EventFrame, delivery: { isReplayed: boolean }) => void;

const listeners = new Set<TeamEventListener>();

/** Calls `listener` for each event of the user's teams, after the query cache has received it. */
export function subscribeToTeamEvents(listener: TeamEventListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const publishTeamEvent: TeamEventListener = (event, delivery) => {
  for (const listener of listeners) listener(event, delivery);
};
