import { useIsFocused } from "@react-navigation/native";
import { lazy, Suspense } from "react";
import { Modal, Pressable } from "react-native";
import { LoadingState } from "@/components/ui";
import type { Photo, ZoomablePhotoProps } from "./ZoomablePhoto";

// Loaded on demand, to keep the gesture and animation libraries out of the browser's first load.
const ZoomablePhoto = lazy(() => import("./ZoomablePhoto"));

interface PhotoViewerProps extends Omit<ZoomablePhotoProps, "photo"> {
  /** Null while the viewer is closed. */
  photo: Photo | null;
}

/** A full-screen photo that zooms by pinch, double tap or buttons. */
export function PhotoViewer({ photo, ...props }: PhotoViewerProps) {
  const isScreenFocused = useIsFocused();
  const placeholder = (
    <Pressable
      role="button"
      aria-label="Cancel"
      onPress={props.onClose}
      className="flex-1 bg-scrim"
    >
      <LoadingState />
    </Pressable>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={photo?.label}
      visible={photo !== null && isScreenFocused}
      onRequestClose={props.onClose}
    >
      <Suspense fallback={placeholder}>
        {photo && <ZoomablePhoto key={photo.path} photo={photo} {...props} />}
      </Suspense>
    </Modal>
  );
}
