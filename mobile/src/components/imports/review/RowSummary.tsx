import type { ImportRow } from "@rotapin/core/schemas/imports";
import { formatDate } from "@rotapin/core/time/format";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RoleText } from "@/components/shifts/RoleMarks";
import { Badge, IconButton, Text } from "@/components/ui";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatPersonName, formatRowTimes } from "@/lib/imports/format";
import { useReview } from "./review-context";

export type ShiftValues = Pick<ImportRow, "name" | "date" | "start" | "end" | "roleLabel">;

/** Identifies a row in the accessible names of its buttons. */
export function getRowLabel({ name, date }: ShiftValues): string {
  return `${formatPersonName(name)}, ${formatDate(date)}`;
}

export function ConfidenceBadge({ row }: { row: ImportRow }) {
  // Rounding down keeps a highlighted row from showing the threshold itself.
  const percent = `${Math.floor(Math.round(row.confidence * 1000) / 10)}%`;
  if (row.uncertainty) return <Badge tone="warning" icon={TriangleAlert} label={percent} />;
  if (row.isConfirmed) return <Badge tone="primary" icon={Check} label="Checked" />;
  return <Badge tone="success" label={percent} />;
}

export function EditRowButton({ row }: { row: ImportRow }) {
  const { openSheet } = useReview();
  return (
    <IconButton
      icon={Pencil}
      label={`Edit ${getRowLabel(row)}`}
      onPress={() => openSheet({ type: "row", row })}
      className="-mr-2.5"
    />
  );
}

/** The person, date and times of a row or a stored shift, followed by `children`. */
export function RowSummary({ values, children }: { values: ShiftValues; children: ReactNode }) {
  const { uses24HourClock } = useTimeDisplay();
  return (
    <View className="flex-row items-center">
      <View className="mr-1 flex-1">
        <Text variant="strong" weight="bold" numberOfLines={2}>
          {formatPersonName(values.name)}
          {!!values.roleLabel && (
            <Text variant="caption" weight="normal">
              {" · "}
              <RoleText roleLabel={values.roleLabel} />
            </Text>
          )}
        </Text>
        <View className="flex-row flex-wrap">
          <Text variant="caption">{formatDate(values.date)}, </Text>
          <Text variant="caption" className="shrink">
            {formatRowTimes(values, uses24HourClock)}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
