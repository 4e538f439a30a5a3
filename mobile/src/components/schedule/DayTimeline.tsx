import type { Shift } from "@rotapin/core/schemas/shifts";
import type { Interval } from "@rotapin/core/time/intervals";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Text, VirtualList } from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatCompactTime } from "@/lib/format-time";
import { createTimeAxis, TICK_LABEL_WIDTH } from "@/lib/schedule/time-axis";
import { CoworkerSummary } from "./CoworkerSummary";
import { NAME_COLUMN_WIDTH, TimelineRow } from "./TimelineRow";

function Legend() {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6 gap-y-1 border-t border-line px-3 py-2.5">
      <View className="flex-row items-center gap-2">
        <View className="h-4 w-[18px] rounded border border-primary-line bg-primary-soft" />
        <Text variant="caption">Your hours</Text>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="h-1.5 w-[22px] rounded-full bg-primary" />
        <Text variant="caption">Overlaps with you</Text>
      </View>
    </View>
  );
}

interface DayTimelineProps {
  shifts: Shift[];
  day: Interval;
  footer: ReactNode;
}

/** Draws `shifts`, which must not be empty, as bars on one time axis, with the user's own first. */
export function DayTimeline({ shifts, day, footer }: DayTimelineProps) {
  const userId = useCurrentUser().id;
  const display = useTimeDisplay();
  const paddingBottom = useBottomInset();
  const [axisWidth, setAxisWidth] = useState(0);
  const axis = useMemo(() => createTimeAxis(shifts, day, axisWidth), [shifts, day, axisWidth]);
  const ownShifts = shifts.filter((shift) => shift.assigneeId === userId);
  const otherShifts = shifts.filter((shift) => shift.assigneeId !== userId);

  return (
    <>
      <View
        aria-hidden
        className="mx-4 rounded-t-2xl border-x border-t border-line bg-surface"
        style={{ paddingLeft: NAME_COLUMN_WIDTH }}
      >
        <View
          className="h-9 justify-center"
          onLayout={({ nativeEvent }) => setAxisWidth(nativeEvent.layout.width)}
        >
          {axis.ticks.map(({ instant, x }) => (
            <Text
              key={instant}
              variant="small"
              weight="medium"
              maxFontSizeMultiplier={1.2}
              className="absolute text-center"
              style={{ left: x - TICK_LABEL_WIDTH / 2, width: TICK_LABEL_WIDTH }}
            >
              {formatCompactTime(instant, display)}
            </Text>
          ))}
        </View>
      </View>
      {axisWidth > 0 && (
        <VirtualList
          data={[...ownShifts, ...otherShifts]}
          keyExtractor={(shift) => shift.id}
          renderItem={({ item }) => <TimelineRow shift={item} ownShifts={ownShifts} axis={axis} />}
          // A scroll bar would make the rows narrower than the axis above them.
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingBottom }}
          ListFooterComponent={
            <View className="gap-3 px-4 pb-4">
              <View className="min-h-3.5 rounded-b-2xl border-x border-b border-line bg-surface">
                {ownShifts.length > 0 && <Legend />}
              </View>
              {ownShifts.map((shift) => (
                <CoworkerSummary key={shift.id} shift={shift} />
              ))}
              {footer}
            </View>
          }
        />
      )}
    </>
  );
}
