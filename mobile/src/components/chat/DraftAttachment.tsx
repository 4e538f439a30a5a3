import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import { Card, IconButton, Text } from "@/components/ui";
import { setDraftAttachment, type Draft } from "@/lib/state/chat-store";
import { ShiftReference } from "./ShiftReference";

const THUMBNAIL_STYLE = { width: 48, height: 48, borderRadius: 10 };

/** The shift or photo that will be sent with the draft, if it has one. */
export function DraftAttachment({
  conversationId,
  draft,
}: {
  conversationId: string;
  draft: Draft;
}) {
  const { shiftId, photo } = draft;
  if (!shiftId && !photo) return null;
  return (
    <Card testID="draft-attachment" className="flex-row items-center gap-2.5 py-2 pl-2.5 pr-1">
      {shiftId && <ShiftReference shiftId={shiftId} />}
      {photo && (
        <>
          <Image source={photo.uri} accessibilityLabel="Your photo" style={THUMBNAIL_STYLE} />
          <Text variant="strong" className="flex-1">
            Photo ready to send
          </Text>
        </>
      )}
      <IconButton
        icon={X}
        label="Remove attachment"
        onPress={() => setDraftAttachment(conversationId, {})}
      />
    </Card>
  );
}
