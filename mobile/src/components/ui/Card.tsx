import { View, type ViewProps } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { TogglePressable } from "./TogglePressable";
import { TONES, type Tone } from "./tones";

interface CardProps extends ViewProps {
  /** Without a tone, the card is a bordered surface. */
  tone?: Tone;
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
}

export function Card({ tone, onPress, className, ...props }: CardProps) {
  const cardClassName = mergeClasses(
    "rounded-2xl border p-3",
    tone ? TONES[tone].panelClass : "border-line bg-surface",
    onPress && "active:opacity-70",
    className,
  );
  if (!onPress) return <View className={cardClassName} {...props} />;
  return <TogglePressable role="button" onPress={onPress} className={cardClassName} {...props} />;
}
