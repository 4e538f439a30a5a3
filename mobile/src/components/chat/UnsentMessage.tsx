import { Image } from "expo-image";
import { View } from "react-native";
import { Button, Text } from "@/components/ui";
import { removeFromOutbox, sendOutgoingMessage } from "@/lib/chat/outbox";
import { copyText } from "@/lib/device/clipboard";
import type { OutgoingMessage } from "@/lib/state/chat-store";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { MessageBubble } from "./MessageBubble";

const PHOTO_STYLE = { width: 200, height: 150, borderRadius: 16 };

async function confirmRemoval(messageId: string) {
  const isConfirmed = await requestConfirmation({
    title: "Discard this message?",
    message: "It will be removed from this device.",
    confirmLabel: "Discard",
    isDestructive: true,
  });
  if (isConfirmed) removeFromOutbox(messageId);
}

/** One of the user's messages that is being sent, or that failed. */
export function UnsentMessage({ message }: { message: OutgoingMessage }) {
  const { id, body, shiftId, photo, failureReason } = message;
  return (
    <View testID="unsent-message" className="items-end gap-1 pl-11 pt-2.5">
      {photo && <Image source={photo.uri} accessibilityLabel="Your photo" style={PHOTO_STYLE} />}
      <MessageBubble isOwn body={body} shiftId={shiftId} />
      {failureReason === null ? (
        <Text variant="caption">Sending…</Text>
      ) : (
        <View className="max-w-full">
          <Text role="alert" variant="caption" color="danger" className="text-right">
            <Text weight="semibold">Not sent.</Text> {failureReason}
          </Text>
          <View className="flex-row flex-wrap justify-end gap-1 pt-1">
            <Button variant="ghost" label="Discard" onPress={() => confirmRemoval(id)} />
            {!!body && (
              <Button variant="ghost" label="Copy" onPress={() => copyText(body, "Message")} />
            )}
            <Button variant="soft" label="Try again" onPress={() => sendOutgoingMessage(message)} />
          </View>
        </View>
      )}
    </View>
  );
}
