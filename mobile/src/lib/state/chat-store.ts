import type { LocalFile } from "@/lib/device/local-file";
import { createPersistedStore } from "./persisted-store";

/** A draft has at most one attachment: a shift or a photo. */
export interface Draft {
  body: string;
  shiftId: string | null;
  photo: LocalFile | null;
}

/** A message that the server has not confirmed yet. */
export interface OutgoingMessage extends Draft {
  id: string;
  conversationId: string;
  createdAt: string;
  /** Null while it is being sent. */
  failureReason: string | null;
}

interface ChatState {
  ownerId: string | null;
  draftsByConversation: Record<string, Draft>;
  outbox: OutgoingMessage[];
}

export const EMPTY_DRAFT: Draft = { body: "", shiftId: null, photo: null };
const INITIAL_STATE: ChatState = { ownerId: null, draftsByConversation: {}, outbox: [] };

/** Everything typed but not yet on the server. It outlives a restart and an expired session. */
export const useChatStore = createPersistedStore(INITIAL_STATE, {
  name: "rotapin.chat",
  version: 1,
});

/** A browser revokes a photo's blob URL when the page that picked it unloads. */
function removeRevokedPhotos(): void {
  const drafts = Object.entries(useChatStore.getState().draftsByConversation);
  for (const [conversationId, { photo }] of drafts) {
    if (photo?.uri.startsWith("blob:")) updateDraft(conversationId, { photo: null });
  }
}

/** Loads the stored state if it is this user's, and otherwise discards it. */
export async function restoreChatState(userId: string): Promise<void> {
  await useChatStore.persist.rehydrate();
  if (useChatStore.getState().ownerId === userId) removeRevokedPhotos();
  else useChatStore.setState({ ...INITIAL_STATE, ownerId: userId });
}

export function clearChatState(): void {
  useChatStore.setState(INITIAL_STATE);
}

export function useDraft(conversationId: string): Draft {
  return useChatStore((state) => state.draftsByConversation[conversationId] ?? EMPTY_DRAFT);
}

export function updateDraft(conversationId: string, changes: Partial<Draft>): void {
  const { [conversationId]: previous, ...drafts } = useChatStore.getState().draftsByConversation;
  const draft = { ...EMPTY_DRAFT, ...previous, ...changes };
  if (draft.body || draft.shiftId || draft.photo) drafts[conversationId] = draft;
  useChatStore.setState({ draftsByConversation: drafts });
}

/** Replaces the draft's attachment; an empty `attachment` removes it. */
export function setDraftAttachment(
  conversationId: string,
  attachment: { shiftId?: string; photo?: LocalFile },
): void {
  updateDraft(conversationId, { shiftId: null, photo: null, ...attachment });
}
