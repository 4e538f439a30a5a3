import { useEffect } from "react";
import { pickPhoto, recoverPendingPhoto, type PhotoSource } from "@/lib/device/photo-picker";
import { setDraftAttachment } from "@/lib/state/chat-store";
import { showToast } from "@/lib/state/toast-store";

/** Returns a function that lets the user pick a photo for the conversation's draft. */
export function usePhotoAttachment(conversationId: string, onCameraDenied: () => void) {
  const purpose = `chat:${conversationId}`;

  useEffect(() => {
    void recoverPendingPhoto(purpose).then((photo) => {
      if (photo) setDraftAttachment(conversationId, { photo });
    });
  }, [purpose, conversationId]);

  return async (source: PhotoSource) => {
    const result = await pickPhoto(source, purpose);
    if (result.status === "picked") setDraftAttachment(conversationId, { photo: result.photo });
    if (result.status === "cameraDenied") onCameraDenied();
    if (result.status === "failed") showToast("Couldn't open this photo. Try another.", "error");
  };
}
