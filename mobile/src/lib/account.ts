import { sessionSchema } from "@rotapin/core/schemas/users";
import { api, ignoredDataSchema } from "@/lib/api/client";
import { readRegionCode } from "@/lib/device/locale";
import { restoreQueryCache } from "@/lib/offline/cache-persistence";
import { editQueue } from "@/lib/offline/shift-edits";
import { queryClient } from "@/lib/queries/query-client";
import { clearChatState } from "@/lib/state/chat-store";
import { endSession, restoreSession, startSession } from "@/lib/state/session-store";
import { useTeamStore } from "@/lib/state/team-store";

/** Loads the session, current team, query cache and edit queue. It never uses the network. */
export async function restoreAccount(): Promise<void> {
  const session = await restoreSession();
  if (!session) return;
  await Promise.all([
    useTeamStore.persist.rehydrate(),
    restoreQueryCache(session.user.id),
    editQueue.open(session.user.id),
  ]);
}

export async function requestSignInCode(contact: string): Promise<void> {
  await api.post("/auth/code", ignoredDataSchema, { contact, region: readRegionCode() });
}

export async function signIn(contact: string, code: string): Promise<void> {
  const body = { contact, code, region: readRegionCode() };
  const session = await api.post("/auth/verify", sessionSchema, body);
  await editQueue.open(session.user.id);
  // A response that arrived after the previous sign-out may have written that user's data.
  await queryClient.resetQueries({ type: "inactive" });
  await startSession(session);
}

/** Removes everything that the device holds about the user, including unsent edits and messages. */
export async function clearAccountData(): Promise<void> {
  clearChatState();
  await Promise.all([editQueue.clear(), endSession()]);
}

export async function signOut(): Promise<void> {
  // Signing out must work offline, so a failed revocation is ignored.
  api.post("/auth/sign-out", ignoredDataSchema).catch(() => undefined);
  await clearAccountData();
}

export async function deleteAccount(): Promise<void> {
  await api.delete("/me", ignoredDataSchema);
  await clearAccountData();
}
