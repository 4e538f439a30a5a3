import type { DateRange } from "@rotapin/core/planning/date-ranges";
import { View } from "react-native";
import { DateField } from "@/components/ui";

interface DateRangeFieldsProps {
  range: DateRange;
  errors: Partial<Record<keyof DateRange, { message?: string }>>;
  onChange: (name: keyof DateRange, date: string) => void;
}

export function DateRangeFields({ range, errors, onChange }: DateRangeFieldsProps) {
  function changeStartDate(startDate: string) {
    onChange("startDate", startDate);
    onChange("endDate", startDate > range.endDate ? startDate : range.endDate);
  }

  return (
    <View className="gap-3 sm:flex-row">
      <DateField
        label="First day"
        value={range.startDate}
        error={errors.startDate?.message}
        onChange={changeStartDate}
        className="sm:flex-1"
      />
      <DateField
        label="Last day"
        value={range.endDate}
        error={errors.endDate?.message}
        onChange={(endDate) => onChange("endDate", endDate)}
        className="sm:flex-1"
      />
    </View>
  );
}
