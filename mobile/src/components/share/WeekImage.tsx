import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatDate, type TimeDisplay } from "@rotapin/core/time/format";
import { StyleSheet, View } from "react-native";
import {
  formatShiftHours,
  formatSummarySubtitle,
  formatSummaryTitle,
  listSummaryRows,
  type WeekSummary,
} from "@/lib/share/week-summary";
import { getHue } from "@/theme/colors";
import { colors } from "@/theme/tokens";
import { ImageText } from "./ImageText";

const palette = colors.light;

const styles = StyleSheet.create({
  header: { padding: 20, backgroundColor: palette.primary },
  body: { paddingHorizontal: 20, paddingVertical: 12 },
  row: {
    flexDirection: "row",
    gap: 6,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  labelCell: { width: 150, justifyContent: "center" },
  dayCell: { flex: 1, gap: 4, justifyContent: "center" },
  shift: { paddingHorizontal: 8, paddingVertical: 5, borderRadius: 8 },
  footer: { paddingTop: 12 },
});

export function getWeekImageWidth({ personName }: WeekSummary): number {
  return personName ? 420 : 1440;
}

function DayCell({ shifts, display }: { shifts: Shift[]; display: TimeDisplay }) {
  return (
    <View style={styles.dayCell}>
      {shifts.map((shift) => {
        const hue = getHue(shift.roleLabel, "light");
        return (
          <View key={shift.id} style={[styles.shift, { backgroundColor: hue.soft }]}>
            <ImageText size={13} isBold>
              {formatShiftHours(shift, display)}
            </ImageText>
            {shift.roleLabel && (
              <ImageText size={13} color={hue.text}>
                {shift.roleLabel}
              </ImageText>
            )}
          </View>
        );
      })}
      {shifts.length === 0 && (
        <View style={styles.shift}>
          <ImageText size={13} color={palette.muted}>
            –
          </ImageText>
        </View>
      )}
    </View>
  );
}

function LabelCell({ label }: { label: string }) {
  return (
    <View style={styles.labelCell}>
      <ImageText size={15} isBold>
        {label}
      </ImageText>
    </View>
  );
}

function PersonRows({ days, display }: WeekSummary) {
  return days.map(({ date, shifts }) => (
    <View key={date} style={styles.row}>
      <LabelCell label={formatDate(date)} />
      <DayCell shifts={shifts} display={display} />
    </View>
  ));
}

function TeamRows({ days, display }: WeekSummary) {
  const personWeeks = listSummaryRows({ days });
  return (
    <>
      <View style={styles.row}>
        <View style={styles.labelCell} />
        {days.map(({ date }) => (
          <View key={date} style={styles.dayCell}>
            <ImageText size={15} isBold>
              {formatDate(date)}
            </ImageText>
          </View>
        ))}
      </View>
      {personWeeks.map((week) => (
        <View key={week.key} style={styles.row}>
          <LabelCell label={week.name} />
          {week.days.map(({ date, shifts }) => (
            <DayCell key={date} shifts={shifts} display={display} />
          ))}
        </View>
      ))}
    </>
  );
}

/** The week at a fixed width. Its height follows the content, so nothing is cut off. */
export function WeekImage({ summary }: { summary: WeekSummary }) {
  return (
    <View style={{ width: getWeekImageWidth(summary), backgroundColor: palette.canvas }}>
      <View style={styles.header}>
        <ImageText size={22} color={palette["on-primary"]} isBold>
          {formatSummaryTitle(summary)}
        </ImageText>
        <ImageText size={15} color={palette["on-primary"]}>
          {formatSummarySubtitle(summary)}
        </ImageText>
      </View>
      <View style={styles.body}>
        {summary.personName ? <PersonRows {...summary} /> : <TeamRows {...summary} />}
        <View style={styles.footer}>
          <ImageText size={13} color={palette.muted}>
            Shifts can change. Rotapin has the latest times.
          </ImageText>
        </View>
      </View>
    </View>
  );
}
