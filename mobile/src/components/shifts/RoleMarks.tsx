import { View } from "react-native";
import { Text } from "@/components/ui";
import { useRoleHue } from "@/theme/colors";

/** The role in its color, for use inside another `Text`. */
export function RoleText({ roleLabel }: { roleLabel: string }) {
  return (
    <Text weight="semibold" style={{ color: useRoleHue(roleLabel).text }}>
      {roleLabel}
    </Text>
  );
}

/** The second line of a shift's card: its role, if it has one, followed by `text`. */
export function RoleLine({ roleLabel, text }: { roleLabel: string | null; text: string }) {
  // As separate items, a long role wraps `text` to the next line instead of truncating it.
  return (
    <View className="flex-row flex-wrap">
      {!!roleLabel && (
        <Text color="muted" numberOfLines={1} className="max-w-full">
          <RoleText roleLabel={roleLabel} />
          {" ·\u00a0"}
        </Text>
      )}
      <Text color="muted" numberOfLines={1} className="max-w-full">
        {text}
      </Text>
    </View>
  );
}

/** A vertical bar in the role's color, for the start of a row. */
export function RoleStripe({ roleLabel }: { roleLabel: string | null }) {
  const hue = useRoleHue(roleLabel);
  const backgroundColor = roleLabel ? hue.text : hue.line;
  return <View className="w-1 self-stretch rounded-full" style={{ backgroundColor }} />;
}

export function RoleBadge({ roleLabel }: { roleLabel: string }) {
  const hue = useRoleHue(roleLabel);
  return (
    <View className="shrink rounded-full px-2.5 py-1" style={{ backgroundColor: hue.soft }}>
      <Text variant="small" weight="bold" style={{ color: hue.text }}>
        {roleLabel}
      </Text>
    </View>
  );
}
