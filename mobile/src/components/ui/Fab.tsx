import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";
import { useBottomInset } from "@/hooks/useBottomInset";
import { shadows } from "@/theme/tokens";
import { Gradient } from "./Gradient";
import { Icon } from "./Icon";

const FAB_SIZE = 56;
const FAB_MARGIN = 12;

/** The bottom padding that a list needs, beyond `useBottomInset`, to scroll clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * FAB_MARGIN;

interface FabProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A floating action button for a `Screen` with `scroll={false}`. */
export function Fab({ icon, label, onPress }: FabProps) {
  const bottom = useBottomInset() + FAB_MARGIN;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute right-5 items-center justify-center rounded-full active:opacity-80"
      style={[shadows.primary, { bottom, width: FAB_SIZE, height: FAB_SIZE }]}
    >
      <Gradient borderRadius={FAB_SIZE / 2} />
      <Icon icon={icon} color="on-primary" size={26} />
    </Pressable>
  );
}
