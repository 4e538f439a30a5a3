import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AuthenticatedImage, IconButton } from "@/components/ui";
import { colors } from "@/theme/tokens";
import { useZoomGesture } from "./useZoomGesture";

const BUTTON_ZOOM_FACTOR = 2;

export interface Photo {
  /** The image's API path. */
  path: string;
  label: string;
  width: number;
  height: number;
}

export interface ZoomablePhotoProps {
  photo: Photo;
  onClose: () => void;
  /** Further controls, shown between the zoom buttons. */
  children?: ReactNode;
}

export default function ZoomablePhoto({ photo, onClose, children }: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fitScale = Math.min(width / photo.width, height / photo.height);
  const size = { width: photo.width * fitScale, height: photo.height * fitScale };
  const { gesture, style, zoomBy } = useZoomGesture({ width, height }, size);

  return (
    // On Android a modal is a separate window, which needs its own gesture root.
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.dark.canvas }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 items-center justify-center overflow-hidden">
          <Animated.View style={[{ pointerEvents: "none" }, style]}>
            <AuthenticatedImage
              path={photo.path}
              label={photo.label}
              allowDownscaling={false}
              style={size}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute left-3" style={{ top: insets.top + 12 }}>
        <IconButton variant="primary" icon={X} label="Close photo" onPress={onClose} />
      </View>
      <View
        className="absolute flex-row items-center gap-1 self-center rounded-full bg-primary px-1"
        style={{ bottom: insets.bottom + 20 }}
      >
        <IconButton
          variant="header"
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        {children}
        <IconButton
          variant="header"
          icon={ZoomIn}
          label="Zoom in"
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </GestureHandlerRootView>
  );
}
