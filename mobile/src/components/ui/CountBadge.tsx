import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

/** A red counter. It renders nothing for a `count` of zero. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count <= 0) return null;
  return (
    <View
      className={mergeClasses(
        "min-h-5 min-w-5 items-center justify-center rounded-full bg-danger-solid px-1",
        className,
      )}
    >
      <Text variant="small" color="on-primary" weight="bold" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
