import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { Animated, Modal, PanResponder, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { KeyboardAvoidingView } from "./keyboard";
import { Scrim } from "./Scrim";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";

const IS_NATIVE = Platform.OS !== "web";
const ENTRY_OFFSET = 80;
const SLIDE_DURATION_MS = 160;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user asks to close the sheet. */
  onClose: () => void;
  /** Called once the sheet has left the screen. Android does not report this. */
  onDismiss?: () => void;
  title: string;
  subtitle?: string;
  /** Pass false when the children contain their own list, and give that list a height. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

function slideToRest(offset: Animated.Value): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: SLIDE_DURATION_MS,
    useNativeDriver: IS_NATIVE,
  }).start();
}

function SheetPanel({ onClose, title, subtitle, scroll = true, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useEffect(() => slideToRest(offset), [offset]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) => {
          if (dy > DISMISS_DRAG_DISTANCE) onClose();
          slideToRest(offset);
        },
      }),
    [offset, onClose],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, paddingTop: insets.top }}
    >
      <Scrim onPress={onClose} />
      <View
        pointerEvents="box-none"
        className="w-full max-w-[640px] flex-1 justify-end self-center pt-6 sm:max-w-[520px] sm:justify-center sm:pb-6"
      >
        <Animated.View style={{ flexShrink: 1, transform: [{ translateY: offset }] }}>
          <View
            className="shrink rounded-t-3xl border-t border-line bg-canvas sm:rounded-b-3xl sm:border"
            style={{ paddingBottom: insets.bottom }}
          >
            <View {...dragResponder.panHandlers} className="select-none pb-1 pl-4 pr-2 pt-2">
              <View className="h-1 w-9 self-center rounded-full bg-line-strong sm:opacity-0" />
              <View className="flex-row items-start gap-2">
                <View className="flex-1 gap-0.5 pt-2.5">
                  <Text role="heading" aria-level={2} variant="title">
                    {title}
                  </Text>
                  {!!subtitle && <Text variant="caption">{subtitle}</Text>}
                </View>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </View>
            </View>
            {scroll ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerClassName="gap-3 px-4 pb-4 pt-2"
              >
                {children}
              </ScrollView>
            ) : (
              <View className="shrink">{children}</View>
            )}
            {!!footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </View>
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

/** A modal bottom sheet, centered on wide windows. Its children are mounted only while it is open. */
export function Sheet(props: SheetProps) {
  // A modal is above every screen, so it would cover one that a notification or a link opens.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      // In the browser a fading modal keeps trapping focus, away from the screen that follows it.
      animationType={IS_NATIVE ? "fade" : "none"}
      visible={props.isOpen && isScreenFocused}
      onRequestClose={props.onClose}
      onDismiss={props.onDismiss}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
