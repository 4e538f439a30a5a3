import type { Message } from "@rotapin/core/schemas/chat";
import { useState } from "react";
import { Pressable } from "react-native";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { AuthenticatedImage } from "@/components/ui";

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2.4;

interface MessagePhotoProps {
  message: Message;
  size: NonNullable<Message["photo"]>;
  onLongPress?: () => void;
}

/** A photo's preview, which opens it at full size. */
export function MessagePhoto({ message, size, onLongPress }: MessagePhotoProps) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const path = `/messages/${message.id}/photo`;
  const label = `Photo from ${message.authorName}`;
  const aspectRatio = Math.min(
    Math.max(size.width / size.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Open photo from ${message.authorName}`}
        onPress={() => setIsViewerOpen(true)}
        onLongPress={onLongPress}
        className="w-60 max-w-full overflow-hidden rounded-2xl border border-line bg-subtle active:opacity-70"
      >
        <AuthenticatedImage
          path={`${path}?size=preview`}
          label={label}
          style={{ width: "100%", aspectRatio }}
        />
      </Pressable>
      <PhotoViewer
        photo={isViewerOpen ? { path, label, ...size } : null}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}
