import type { Conversation, Message } from "@rotapin/core/schemas/chat";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { Platform, View, type NativeScrollEvent } from "react-native";
import { IconButton } from "@/components/ui";
import type { MessageRow } from "@/lib/chat/message-rows";
import { MessageActions } from "./MessageActions";
import { StoredMessage } from "./StoredMessage";
import { UnsentMessage } from "./UnsentMessage";

/** As a fraction of the list's height. Nearer the end than this, new messages scroll into view. */
const AUTOSCROLL_THRESHOLD = 0.3;

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  conversation: Conversation;
  rows: MessageRow[];
  header: ReactElement;
  onStartReached: () => void;
}

function isFarFromEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
  const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distance > layoutMeasurement.height * AUTOSCROLL_THRESHOLD;
}

export function MessageList({ conversation, rows, header, onStartReached }: MessageListProps) {
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  const previousOffset = useRef(0);

  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });
  const lastRow = rows.at(-1);
  // FlashList's own autoscroll stops when a burst of messages exceeds AUTOSCROLL_THRESHOLD.
  const revealLastRow = useEffectEvent(() => {
    if (!isScrolledUp || lastRow?.kind === "outgoing") scrollToEnd();
  });
  useEffect(() => revealLastRow(), [lastRow?.message.id]);

  function handleScroll(event: NativeScrollEvent) {
    const isMovingUp = event.contentOffset.y < previousOffset.current;
    previousOffset.current = event.contentOffset.y;
    if (!isFarFromEnd(event)) setIsScrolledUp(false);
    else if (isMovingUp) setIsScrolledUp(true);
  }

  // The keyboard shrinks the list, and FlashList scrolls by itself only when its data changes.
  function keepEndVisible() {
    if (!isScrolledUp) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const renderRow = useCallback(
    ({ item: row }: { item: MessageRow }) =>
      row.kind === "stored" ? (
        <StoredMessage row={row} onOpenActions={setSelectedMessage} />
      ) : (
        <UnsentMessage message={row.message} />
      ),
    [],
  );

  return (
    <View className="flex-1" onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ message }) => message.id}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        // A browser would also take the focus from the composer when a new message scrolls the list.
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 12 }}
      />
      {isScrolledUp && (
        <IconButton
          icon={ArrowDown}
          label="Go to the latest message"
          color="accent"
          onPress={scrollToEnd}
          className="absolute bottom-3 right-4 border border-line-strong bg-surface"
        />
      )}
      <MessageActions
        conversation={conversation}
        message={selectedMessage}
        onClose={() => setSelectedMessage(null)}
      />
    </View>
  );
}
