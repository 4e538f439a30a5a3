import type { AlertItem } from "@rotapin/core/alerts/change-wording";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useRootNavigation } from "@/navigation/stack";

/** A time that no longer applies is struck through, and says so in words for screen readers. */
export function AlertItemText({ item }: { item: AlertItem }) {
  const { heading, current, previous, details, update } = item;
  return (
    <View className="shrink gap-0.5">
      {!!heading && (
        <Text variant="caption" weight="semibold">
          {heading}
        </Text>
      )}
      {!!current && (
        <Text
          weight={update ? "normal" : "semibold"}
          color={update ? "muted" : "ink"}
          className={update ? "line-through" : undefined}
        >
          {current}
        </Text>
      )}
      {!!previous && (
        <Text variant="caption">
          Was <Text className="line-through">{previous}</Text>
        </Text>
      )}
      {details.map((detail) => (
        <Text key={detail} variant="caption">
          {detail}
        </Text>
      ))}
      {!!update && (
        <Text variant="caption" color="warning" weight="semibold">
          {update}
        </Text>
      )}
    </View>
  );
}

/** A row for each item, which opens the item's shift. */
export function AlertItemRows({ items }: { items: AlertItem[] }) {
  const navigation = useRootNavigation();
  return items.map((item, index) => {
    const { shiftId } = item;
    return (
      <Pressable
        key={index}
        role={shiftId ? "button" : undefined}
        disabled={!shiftId}
        onPress={() => shiftId && navigation.navigate("ShiftDetail", { shiftId })}
        className="mx-3 min-h-11 flex-row items-center justify-between gap-2 border-t border-line py-2.5 active:opacity-70"
      >
        <AlertItemText item={item} />
        {!!shiftId && <Icon icon={ChevronRight} size={18} />}
      </Pressable>
    );
  });
}
