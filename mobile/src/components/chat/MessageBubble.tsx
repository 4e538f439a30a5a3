import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { mergeClasses } from "@/lib/class-names";
import { useRootNavigation } from "@/navigation/stack";
import { ShiftReference } from "./ShiftReference";

interface MessageBubbleProps {
  body: string;
  shiftId: string | null;
  isOwn: boolean;
  /** Squares the corner that is next to the author's heading. */
  hasTail?: boolean;
  onOpenActions?: () => void;
}

/** A message's text below its shift card. Without either, it renders nothing. */
export function MessageBubble({
  body,
  shiftId,
  isOwn,
  hasTail,
  onOpenActions,
}: MessageBubbleProps) {
  const navigation = useRootNavigation();
  if (!body && !shiftId) return null;
  return (
    <View
      className={mergeClasses(
        "max-w-full rounded-[18px]",
        isOwn ? "bg-bubble" : "bg-subtle",
        hasTail && (isOwn ? "rounded-tr-md" : "rounded-tl-md"),
        shiftId && "w-[290px]",
      )}
    >
      {shiftId && (
        <Pressable
          role="button"
          testID="shift-reference"
          onPress={() => navigation.navigate("ShiftDetail", { shiftId })}
          onLongPress={onOpenActions}
          className={mergeClasses(
            "m-1.5 flex-row items-center gap-2 rounded-xl border border-line bg-surface px-2.5 py-2 active:opacity-70",
            body && "mb-0",
          )}
        >
          <ShiftReference shiftId={shiftId} />
          <Icon icon={ChevronRight} size={18} />
        </Pressable>
      )}
      {!!body && (
        <Pressable
          role="button"
          accessibilityHint="Shows what you can do with this message"
          disabled={!onOpenActions}
          onPress={onOpenActions}
          onLongPress={onOpenActions}
          className="min-h-11 min-w-11 justify-center px-3.5 py-2 active:opacity-70"
        >
          <Text className="text-md web:[overflow-wrap:anywhere]">{body}</Text>
        </Pressable>
      )}
    </View>
  );
}
