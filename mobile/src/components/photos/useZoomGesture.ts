import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

interface Size {
  width: number;
  height: number;
}

interface Transform {
  scale: number;
  x: number;
  y: number;
}

/** Pinch, drag and double tap for `content`, which is centered in `viewport` at scale 1. */
export function useZoomGesture(viewport: Size, content: Size) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function keepInViewport({ scale, x, y }: Transform) {
    "worklet";
    const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Scales by `factor` around a point of the viewport. */
  function getZoomedTransform(factor: number, focalX: number, focalY: number) {
    "worklet";
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return keepInViewport({
      scale,
      x: current.x * ratio + (focalX - viewport.width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - viewport.height / 2) * (1 - ratio),
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getZoomedTransform(scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(keepInViewport({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const { scale } = transform.get();
      transform.set(withTiming(getZoomedTransform(scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y)));
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function zoomBy(factor: number) {
    transform.set(withTiming(getZoomedTransform(factor, viewport.width / 2, viewport.height / 2)));
  }

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), style, zoomBy };
}
