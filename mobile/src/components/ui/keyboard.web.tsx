import { createContext, useContext, useEffect, useSyncExternalStore, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type {
  KeyboardAvoidingViewProps,
  KeyboardAwareScrollViewProps,
  KeyboardStickyViewProps,
} from "react-native-keyboard-controller";

// Safari on iOS lays its keyboard over the page and shrinks only the visual viewport. Browsers that
// support `interactive-widget` (see index.html) resize the page instead, so their overlap is 0.
const KeyboardOverlapContext = createContext(0);

function subscribeToViewport(listener: () => void): () => void {
  const controller = new AbortController();
  for (const eventName of ["resize", "scroll"]) {
    window.visualViewport?.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

/** The height of the page below the visual viewport. */
function readKeyboardOverlap(): number {
  const viewport = window.visualViewport;
  // Pinch zoom also shrinks the visual viewport.
  if (!viewport || viewport.scale > 1) return 0;
  const viewportBottom = Math.ceil(viewport.offsetTop + viewport.height);
  return Math.max(0, document.documentElement.clientHeight - viewportBottom);
}

function useKeyboardOverlap(offset = 0): number {
  const overlap = useContext(KeyboardOverlapContext);
  return overlap > 0 ? Math.max(0, overlap + offset) : 0;
}

export function KeyboardProvider({ children }: { children: ReactNode }) {
  const overlap = useSyncExternalStore(subscribeToViewport, readKeyboardOverlap);
  const isOverlapping = overlap > 0;
  useEffect(() => {
    // The footer that has just moved above the keyboard may cover the focused field.
    if (isOverlapping) document.activeElement?.scrollIntoView({ block: "nearest" });
  }, [isOverlapping]);
  return <KeyboardOverlapContext value={overlap}>{children}</KeyboardOverlapContext>;
}

/** Supports only `behavior="padding"`. */
export function KeyboardAvoidingView({
  enabled = true,
  keyboardVerticalOffset,
  style,
  children,
}: KeyboardAvoidingViewProps) {
  const paddingBottom = useKeyboardOverlap(keyboardVerticalOffset);
  return <View style={[style, enabled && { paddingBottom }]}>{children}</View>;
}

export function KeyboardAwareScrollView({ children, ...props }: KeyboardAwareScrollViewProps) {
  const height = useKeyboardOverlap();
  return (
    <ScrollView {...props}>
      {children}
      <View style={{ height }} />
    </ScrollView>
  );
}

export function KeyboardStickyView({ offset, children }: KeyboardStickyViewProps) {
  const marginBottom = useKeyboardOverlap(-(offset?.opened ?? 0));
  return <View style={{ marginBottom }}>{children}</View>;
}
