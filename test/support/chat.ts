import { createTeam } from "./factories";
import { getTeamChannel, openDirectConversation } from "./socket-client";

/** A team of three with its channel, and a direct conversation between Theo and Priya. */
export async function createChatTeam(server) {
  const memberNames = ["Theo Brask", "Priya Nandal"];
  const { team, admin, members } = await createTeam(server, { memberNames });
  const [theo, priya] = members;
  const channel = await getTeamChannel(admin, team);
  const direct = await openDirectConversation(theo, team, priya);
  return { team, admin, theo, priya, channel, direct };
}

export const listMessages = (user, conversation, query = "") =>
  user.get(`/conversations/${conversation.id}/messages${query}`);

export const getReceivedBodies = (socket) =>
  socket.findFrames({ type: "message" }).map(({ body }) => body);
