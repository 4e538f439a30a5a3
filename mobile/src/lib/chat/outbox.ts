import { api, ignoredDataSchema } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/api/errors";
import { appendFormFile } from "@/lib/device/form-file";
import type { LocalFile } from "@/lib/device/local-file";
import { createUuid } from "@/lib/device/uuid";
import {
  EMPTY_DRAFT,
  restoreChatState,
  updateDraft,
  useChatStore,
  type Draft,
  type OutgoingMessage,
} from "@/lib/state/chat-store";
import { useRealtimeStore } from "@/lib/state/realtime-store";

// After this, only the user retries: "running 5 minutes late" must not go out hours later.
const SEND_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const CONNECTION_FAILURE_REASON = "The connection was lost";

const sendTimeouts = new Map<string, ReturnType<typeof setTimeout>>();

/** Ends the message's current attempt, and replaces it with the result of `update`. */
function updateOutbox(messageId: string, update: (message: OutgoingMessage) => OutgoingMessage[]) {
  clearTimeout(sendTimeouts.get(messageId));
  sendTimeouts.delete(messageId);
  const { outbox } = useChatStore.getState();
  if (!outbox.some(({ id }) => id === messageId)) return;
  useChatStore.setState({
    outbox: outbox.flatMap((message) => (message.id === messageId ? update(message) : message)),
  });
}

export function removeFromOutbox(messageId: string): void {
  updateOutbox(messageId, () => []);
}

export function setFailureReason(messageId: string, failureReason: string | null): void {
  updateOutbox(messageId, (message) => [{ ...message, failureReason }]);
}

function listSendingMessages(): OutgoingMessage[] {
  return useChatStore.getState().outbox.filter(({ failureReason }) => failureReason === null);
}

function sendTextFrame({ id: messageId, conversationId, body, shiftId }: OutgoingMessage) {
  const { client } = useRealtimeStore.getState();
  client?.sendFrame({ type: "send", messageId, conversationId, body, shiftId });
}

async function uploadPhoto({ id, conversationId, body }: OutgoingMessage, photo: LocalFile) {
  try {
    const form = new FormData();
    form.append("messageId", id);
    form.append("body", body);
    await appendFormFile(form, "file", photo);
    const url = `/conversations/${conversationId}/photos`;
    await api.post(url, ignoredDataSchema, form, { timeout: UPLOAD_TIMEOUT_MS });
    removeFromOutbox(id);
  } catch (error) {
    setFailureReason(id, getErrorMessage(error));
  }
}

/** Sends or retries a message of the outbox. Its id makes the server store it only once. */
export function sendOutgoingMessage(message: OutgoingMessage): void {
  const { id, photo } = message;
  setFailureReason(id, null);
  if (photo) return void uploadPhoto(message, photo);
  const markFailed = () => setFailureReason(id, CONNECTION_FAILURE_REASON);
  sendTimeouts.set(id, setTimeout(markFailed, SEND_TIMEOUT_MS));
  sendTextFrame(message);
}

export function sendDraft(conversationId: string, draft: Draft): void {
  const message: OutgoingMessage = {
    ...draft,
    id: createUuid(),
    conversationId,
    body: draft.body.trim(),
    createdAt: new Date().toISOString(),
    failureReason: null,
  };
  useChatStore.setState(({ outbox }) => ({ outbox: [...outbox, message] }));
  updateDraft(conversationId, EMPTY_DRAFT);
  sendOutgoingMessage(message);
}

/** Repeats the frames that a closed socket may not have delivered. */
export function resendUnconfirmedMessages(): void {
  for (const message of listSendingMessages()) {
    if (!message.photo) sendTextFrame(message);
  }
}

/** Loads the stored outbox. Attempts that the app's last run did not finish have failed. */
export async function restoreOutbox(userId: string): Promise<void> {
  await restoreChatState(userId);
  for (const { id } of listSendingMessages()) setFailureReason(id, CONNECTION_FAILURE_REASON);
}
