import type { ImportJob } from "@rotapin/core/schemas/imports";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import { Button, EmptyState, Text } from "@/components/ui";
import { useToday } from "@/hooks/useNow";
import { joinDetails } from "@/lib/format";
import { formatOutcomeCounts, formatSheetDates } from "@/lib/imports/format";
import { openSchedule } from "@/navigation/actions";

interface PublishedImportProps {
  job: ImportJob;
  isUndoing: boolean;
  onUndo: () => void;
}

export function PublishedImport({ job, isUndoing, onUndo }: PublishedImportProps) {
  const today = useToday();
  const outcomes = job.publishedCounts && formatOutcomeCounts(job.publishedCounts);
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title="Published"
      message={joinDetails(formatSheetDates(job, today), outcomes)}
    >
      <Button label="View schedule" onPress={() => openSchedule(job.firstDate ?? undefined)} />
      <Button
        variant="dangerOutline"
        icon={Undo2}
        label="Undo publish"
        isLoading={isUndoing}
        onPress={onUndo}
      />
      <Text variant="caption" className="text-center">
        Undoing puts the schedule back, alerts the people affected and reopens the review. Shifts
        that changed since stay as they are.
      </Text>
    </EmptyState>
  );
}
