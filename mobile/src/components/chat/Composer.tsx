import { MAX_MESSAGE_LENGTH } from "@rotapin/core/limits";
import type { Conversation } from "@rotapin/core/schemas/chat";
import CloudOff from "lucide-react-native/icons/cloud-off";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { Platform, TextInput, View, type TextInputKeyPressEvent } from "react-native";
import { Banner, IconButton, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { sendDraft } from "@/lib/chat/outbox";
import { mergeClasses } from "@/lib/class-names";
import { isDesktopBrowser } from "@/lib/device/desktop";
import { formatCount, getFirstName } from "@/lib/format";
import { updateDraft, useDraft } from "@/lib/state/chat-store";
import { useRealtimeStore } from "@/lib/state/realtime-store";
import { fontStyle } from "@/theme/font";
import { AttachButton } from "./AttachButton";
import { DraftAttachment } from "./DraftAttachment";

const IS_WEB = Platform.OS === "web";
/** The length counter appears once this few characters remain. */
const COUNTER_THRESHOLD = 200;

/** In a desktop browser, Enter sends and Shift+Enter adds a line. Elsewhere, Enter adds a line. */
function isSendShortcut({ nativeEvent }: TextInputKeyPressEvent): boolean {
  if (!isDesktopBrowser() || !(nativeEvent instanceof KeyboardEvent)) return false;
  const { key, shiftKey, isComposing } = nativeEvent;
  return key === "Enter" && !shiftKey && !isComposing;
}

function LengthCounter({ remainingLength }: { remainingLength: number }) {
  const isTooLong = remainingLength < 0;
  return (
    <Text
      aria-live="polite"
      variant="caption"
      color={isTooLong ? "danger" : "muted"}
      className="text-right"
    >
      {formatCount(Math.abs(remainingLength), "character")} {isTooLong ? "too many" : "left"}
    </Text>
  );
}

export function Composer({ conversation: { id, peer } }: { conversation: Conversation }) {
  const draft = useDraft(id);
  const isOnline = useIsOnline();
  const isOffline = useRealtimeStore((state) => state.status === "offline") || !isOnline;
  const { length } = draft.body.trim();
  const remainingLength = MAX_MESSAGE_LENGTH - length;
  const hasContent = length > 0 || draft.shiftId !== null || draft.photo !== null;
  const canSend = hasContent && remainingLength >= 0 && !isOffline;
  const label = `Message ${peer ? getFirstName(peer.displayName) : "the team"}`;

  function handleKeyPress(event: TextInputKeyPressEvent) {
    if (!isSendShortcut(event)) return;
    event.preventDefault();
    if (canSend) sendDraft(id, draft);
  }

  return (
    <>
      {isOffline && (
        <Banner tone="warning" icon={CloudOff} title="You're offline" detail="Reconnecting…" />
      )}
      <DraftAttachment conversationId={id} draft={draft} />
      <View className="flex-row items-end gap-2">
        <AttachButton conversationId={id} disabled={isOffline} />
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          value={draft.body}
          onChangeText={(body) => updateDraft(id, { body })}
          onKeyPress={handleKeyPress}
          readOnly={isOffline}
          aria-disabled={isOffline}
          // This sets a browser's initial height, but would be a phone's maximum.
          numberOfLines={IS_WEB ? 1 : undefined}
          style={fontStyle}
          className={mergeClasses(
            "max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] border border-control px-4 py-2.5 text-md text-ink placeholder:text-muted focus:border-primary web:outline-none web:[field-sizing:content]",
            isOffline ? "bg-subtle" : "bg-surface",
          )}
        />
        <IconButton
          variant="primary"
          icon={SendHorizontal}
          label="Send"
          disabled={!canSend}
          onPress={() => sendDraft(id, draft)}
        />
      </View>
      {remainingLength <= COUNTER_THRESHOLD && <LengthCounter remainingLength={remainingLength} />}
    </>
  );
}
