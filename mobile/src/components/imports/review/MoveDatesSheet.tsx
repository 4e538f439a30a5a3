import { localDateSchema } from "@rotapin/core/schemas/common";
import { addDays, countDaysBetween } from "@rotapin/core/time/calendar";
import { formatDate } from "@rotapin/core/time/format";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";
import { Banner, Button, DateField, Sheet } from "@/components/ui";
import { useToday } from "@/hooks/useNow";
import { useReview } from "./review-context";

export function MoveDatesSheet({ onClose }: { onClose: () => void }) {
  const { job, applyEdit, isSaving } = useReview();
  const today = useToday();
  const originalDate = job.firstDate ?? today;
  const [value, setValue] = useState(originalDate);
  const { data: firstDate = originalDate, error } = localDateSchema.safeParse(value);
  const changesWeekdays = countDaysBetween(originalDate, firstDate) % 7 !== 0;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Change the week"
      subtitle="Every row on the sheet moves with it."
      footer={
        <Button
          size="large"
          label={`Start on ${formatDate(firstDate)}`}
          disabled={!!error}
          isLoading={isSaving}
          onPress={() => applyEdit({ type: "moveDates", firstDate }, { onSuccess: onClose })}
        />
      }
    >
      <DateField
        label="First day on the sheet"
        value={value}
        onChange={setValue}
        error={error?.issues[0]?.message}
      />
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          icon={ChevronLeft}
          label="Week earlier"
          onPress={() => setValue(addDays(firstDate, -7))}
          className="flex-1"
        />
        <Button
          variant="outline"
          trailingIcon={ChevronRight}
          label="Week later"
          onPress={() => setValue(addDays(firstDate, 7))}
          className="flex-1"
        />
      </View>
      {changesWeekdays && (
        <Banner
          tone="warning"
          title="The weekdays change"
          message={`${formatDate(originalDate, "EEEE")}'s shifts move to a ${formatDate(firstDate, "EEEE")}.`}
        />
      )}
    </Sheet>
  );
}
