import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { IconCircle } from "./Icon";
import { SwitchIndicator } from "./SwitchIndicator";
import { Text } from "./Text";
import { TogglePressable } from "./TogglePressable";

interface SwitchRowProps {
  label: string;
  /** Text below the label. */
  description?: string;
  /** Text next to the switch. */
  detail?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

export function SwitchRow({
  label,
  description,
  detail,
  icon,
  value,
  onChange,
  disabled = false,
  className,
}: SwitchRowProps) {
  return (
    <TogglePressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description ?? detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={mergeClasses(
        "min-h-12 flex-row items-center gap-3 px-3 py-2 active:opacity-70",
        disabled && "opacity-50",
        className,
      )}
    >
      {icon && <IconCircle icon={icon} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {label}
          </Text>
          {!!detail && <Text variant="caption">{detail}</Text>}
        </View>
        {!!description && <Text variant="caption">{description}</Text>}
      </View>
      <SwitchIndicator isOn={value} />
    </TogglePressable>
  );
}
