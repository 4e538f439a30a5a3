import type { Message } from "@rotapin/core/schemas/chat";

/** One line that stands for a message in a list or a notification. */
export function formatMessagePreview({ isDeleted, body, photo, swapRequestId }: Message): string {
  if (isDeleted) return "Message deleted";
  if (body) return body.replace(/\s+/g, " ");
  if (photo) return "Sent a photo";
  return swapRequestId ? "Needs someone for a shift" : "Shared a shift";
}
