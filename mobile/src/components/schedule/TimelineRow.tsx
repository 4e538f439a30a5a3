import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatTimeRange } from "@rotapin/core/time/format";
import { getIntersection } from "@rotapin/core/time/intervals";
import Moon from "lucide-react-native/icons/moon";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Avatar, Icon, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { mergeClasses } from "@/lib/class-names";
import { getAssigneeLabel, getFirstName, joinDetails } from "@/lib/format";
import { formatCompactTime, formatCompactTimeRange } from "@/lib/format-time";
import type { TimeAxis } from "@/lib/schedule/time-axis";
import { useRootNavigation } from "@/navigation/stack";
import { useRoleHue } from "@/theme/colors";

export const NAME_COLUMN_WIDTH = 72;

/** The average advance of a character in the 12 px time label, to estimate whether it fits. */
const LABEL_CHARACTER_WIDTH = 6.4;
const LABEL_PADDING = 12;

/** Puts the label in the bar if it fits there, and otherwise in the widest available area. */
function getLabelArea(bar: { left: number; width: number }, axisWidth: number, labelWidth: number) {
  const barRight = bar.left + bar.width;
  const inside = { side: "inside", ...bar };
  if (bar.width >= labelWidth) return inside;
  return [
    { side: "before", left: 0, width: bar.left },
    { side: "after", left: barRight, width: axisWidth - barRight },
  ].reduce((widest, area) => (area.width > widest.width ? area : widest), inside);
}

interface TimelineRowProps {
  shift: Shift;
  ownShifts: Shift[];
  axis: TimeAxis;
}

/** The row's share of the grid lines and of the band that marks the user's hours. */
function RowBackground({ ownShifts, axis }: Omit<TimelineRowProps, "shift">) {
  return (
    <>
      {ownShifts.map((ownShift) => {
        const { left, width } = axis.getSpan(ownShift);
        return (
          <View
            key={ownShift.id}
            className="absolute inset-y-0 border-x border-primary-line bg-primary-soft"
            style={{ left, width }}
          />
        );
      })}
      {axis.ticks.map(({ instant, x }) => (
        <View key={instant} className="absolute inset-y-0 w-px bg-line" style={{ left: x }} />
      ))}
    </>
  );
}

export function TimelineRow({ shift, ownShifts, axis }: TimelineRowProps) {
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const display = useTimeDisplay();
  const { fontScale } = useWindowDimensions();
  const hue = useRoleHue(shift.roleLabel);

  const isOwn = shift.assigneeId === user.id;
  const name = getAssigneeLabel(shift, user.id);
  const { isStartClipped, isEndClipped, ...bar } = axis.getSpan(shift);
  // The start time of last night's shift would be taken for a start on this day.
  const times = isStartClipped
    ? `Until ${formatCompactTime(shift.end, display)}`
    : formatCompactTimeRange(shift, display);
  const labelWidth = times.length * LABEL_CHARACTER_WIDTH * fontScale + LABEL_PADDING;
  const labelArea = getLabelArea(bar, axis.width, labelWidth);
  const isLabelInside = labelArea.side === "inside";
  const labelColor = isOwn && isLabelInside ? "on-primary" : "ink";
  const overlapSpans = (isOwn ? [] : ownShifts)
    .flatMap((ownShift) => getIntersection(ownShift, shift) ?? [])
    .map(axis.getSpan);

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        name,
        shift.roleLabel,
        isStartClipped ? times : formatTimeRange(shift, display),
      )}
      onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
      className="mx-4 flex-row border-x border-line bg-surface active:opacity-70"
    >
      <View
        className="items-center justify-center gap-0.5 p-1"
        style={{ width: NAME_COLUMN_WIDTH }}
      >
        <Avatar userId={shift.assigneeId} name={shift.assigneeName} />
        <Text
          variant="small"
          color="ink"
          weight="semibold"
          numberOfLines={1}
          className="tracking-[-0.3px]"
        >
          {getFirstName(name)}
        </Text>
      </View>
      <View className="min-h-[61px] flex-1 justify-center py-3">
        <RowBackground ownShifts={ownShifts} axis={axis} />
        <View
          className={mergeClasses(
            "absolute inset-y-[5px] items-center justify-center overflow-hidden rounded-[10px] border",
            isOwn && "border-primary bg-primary",
            isStartClipped && "rounded-l-none border-l-0",
            isEndClipped && "rounded-r-none border-r-0",
          )}
          style={[bar, !isOwn && { backgroundColor: hue.soft, borderColor: hue.line }]}
        >
          {overlapSpans.map(({ left, width }, index) => (
            <View
              key={index}
              className="absolute bottom-0 h-[5px] bg-primary"
              style={{ left: left - bar.left, width }}
            />
          ))}
          {(isStartClipped || isEndClipped) && !isLabelInside && (
            <Icon icon={Moon} color={isOwn ? "on-primary" : "muted"} size={16} />
          )}
        </View>
        <View
          className={mergeClasses("px-1.5", labelArea.side === "before" && "items-end")}
          style={{ marginLeft: labelArea.left, width: labelArea.width }}
        >
          {!!shift.roleLabel && (
            <Text variant="caption" color={labelColor} weight="semibold" numberOfLines={1}>
              {shift.roleLabel}
            </Text>
          )}
          <Text variant="small" color={labelColor} weight="medium" className="tracking-[-0.3px]">
            {times}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
