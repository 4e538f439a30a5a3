import UserPlus from "lucide-react-native/icons/user-plus";
import { View } from "react-native";
import { useSessionStore } from "@/lib/state/session-store";
import { getHue } from "@/theme/colors";
import { colors } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

const MIN_FONT_SIZE = 12;
const MAX_STACK_COUNT = 3;
const OWN_HUE = { soft: colors.light.primary, text: colors.light["on-primary"] };

export interface Person {
  /** Null draws the dashed placeholder of an unassigned shift. */
  userId: string | null;
  name: string | null;
}

function getInitials(name: string): string {
  const [first = "", ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}

/** A person's initials. It is decorative, so show or announce the name next to it. */
export function Avatar({ userId, name, size = 32 }: Person & { size?: number }) {
  const isCurrentUser = useSessionStore((state) => state.session?.user.id === userId);
  if (userId === null) {
    return (
      <View
        className="items-center justify-center rounded-full border border-dashed border-control"
        style={{ width: size, height: size }}
      >
        <Icon icon={UserPlus} size={size / 2} />
      </View>
    );
  }
  // Avatars keep their light colors in dark mode.
  const hue = isCurrentUser ? OWN_HUE : getHue(userId, "light");
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.37));
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: hue.soft }}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ color: hue.text, fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {getInitials(name ?? "")}
      </Text>
    </View>
  );
}

/** Overlapping avatars of the first `MAX_STACK_COUNT` people. */
export function AvatarStack({ people }: { people: Person[] }) {
  return (
    <View className="flex-row pl-1.5">
      {people.slice(0, MAX_STACK_COUNT).map((person, index) => (
        <View key={person.userId ?? index} className="-ml-1.5 rounded-full bg-surface p-0.5">
          <Avatar userId={person.userId} name={person.name} />
        </View>
      ))}
    </View>
  );
}
