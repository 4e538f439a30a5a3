import type { IncomingMessage } from "node:http";
import {
  CloseCode,
  RESUME_PARAMETER,
  teamSequencesSchema,
  TOKEN_PROTOCOL_PREFIX,
  type TeamSequences,
} from "@rotapin/core/schemas/frames";
import { parseJson } from "@rotapin/core/text/json";
import type { ServerContext } from "../../context";
import { getBearerToken, resolveSession, type ActiveSession } from "../auth/sessions";
import { readSessionTeams } from "./session-teams";

export interface AcceptedHandshake {
  session: ActiveSession;
  latestSequences: TeamSequences;
  resumeSequences?: TeamSequences;
}

interface RejectedHandshake {
  closeCode: number;
  reason: string;
}

function getToken(request: IncomingMessage): string | undefined {
  const encodedToken = request.headers["sec-websocket-protocol"]
    ?.split(",")
    .map((protocol) => protocol.trim())
    .find((protocol) => protocol.startsWith(TOKEN_PROTOCOL_PREFIX))
    ?.slice(TOKEN_PROTOCOL_PREFIX.length);
  if (encodedToken) return Buffer.from(encodedToken, "base64url").toString();
  return getBearerToken(request);
}

/** Reads all that a socket needs before it opens, so it is subscribed from its first moment. */
export async function resolveHandshake(
  context: ServerContext,
  request: IncomingMessage,
): Promise<AcceptedHandshake | RejectedHandshake> {
  const resumeJson = new URLSearchParams(request.url?.split("?")[1]).get(RESUME_PARAMETER);
  const resume = resumeJson === null ? null : teamSequencesSchema.safeParse(parseJson(resumeJson));
  if (resume?.error) {
    return { closeCode: CloseCode.badRequest, reason: `Invalid "${RESUME_PARAMETER}" parameter` };
  }

  const unauthorized = { closeCode: CloseCode.unauthorized, reason: "Invalid session token" };
  try {
    const token = getToken(request);
    const session = token && (await resolveSession(context, token));
    if (!session) return unauthorized;
    const sequencesBySession = await readSessionTeams(context, [session.sessionId]);
    const latestSequences = sequencesBySession.get(session.sessionId);
    if (!latestSequences) return unauthorized;
    return { session, latestSequences, resumeSequences: resume?.data };
  } catch (error) {
    context.logger.warn({ err: error }, "WebSocket handshake failed");
    return { closeCode: CloseCode.tryAgainLater, reason: "Database is unavailable" };
  }
}
