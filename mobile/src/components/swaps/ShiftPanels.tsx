import type { ShiftSnapshot } from "@rotapin/core/schemas/swaps";
import type { Interval } from "@rotapin/core/time/intervals";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RoleStripe, RoleText } from "@/components/shifts/RoleMarks";
import { Card, Icon, Text } from "@/components/ui";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatShiftLabels, formatShiftPart } from "@/lib/swaps/shift-labels";

const PANEL_CLASSES = "rounded-xl border-0 bg-subtle p-2.5";

interface PanelProps {
  shift: ShiftSnapshot;
  onPress?: () => void;
}

/** A caption followed by the shift's role, if it has one. */
export function RoleCaption({ text, roleLabel }: { text: string; roleLabel: string | null }) {
  return (
    <Text variant="caption" numberOfLines={2}>
      {text}
      {roleLabel && " · "}
      {roleLabel && <RoleText roleLabel={roleLabel} />}
    </Text>
  );
}

/** A shift, or `part` of it, across the full width. */
export function ShiftPanel({ shift, part, onPress }: PanelProps & { part?: Interval | null }) {
  const display = useTimeDisplay();
  const { date, times } = formatShiftLabels(part ?? shift, display);
  return (
    <Card onPress={onPress} className={`${PANEL_CLASSES} min-h-11 flex-row items-center gap-2.5`}>
      <RoleStripe roleLabel={shift.roleLabel} />
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-2">
          <Text weight="bold">{date}</Text>
          <Text className="shrink">{times}</Text>
        </View>
        {part && <Text variant="caption">{formatShiftPart(shift, part, display)}</Text>}
      </View>
      {shift.roleLabel && (
        <Text variant="caption" numberOfLines={1} className="max-w-[30%]">
          <RoleText roleLabel={shift.roleLabel} />
        </Text>
      )}
    </Card>
  );
}

/** One of two shifts side by side in a row. */
export function HalfShiftPanel({ label, shift, onPress }: PanelProps & { label: string }) {
  const { date, times } = formatShiftLabels(shift, useTimeDisplay());
  return (
    <Card onPress={onPress} className={`${PANEL_CLASSES} shrink grow basis-[7rem]`}>
      <RoleCaption text={label} roleLabel={shift.roleLabel} />
      <Text weight="bold">{date}</Text>
      <Text className="tracking-[-0.4px]">{times}</Text>
    </Card>
  );
}

export function SwapPanels({ left, right }: { left: ReactNode; right: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-x-0.5 gap-y-2">
      {left}
      <View className="self-center">
        <Icon icon={ArrowLeftRight} color="accent" size={16} />
      </View>
      {right}
    </View>
  );
}
