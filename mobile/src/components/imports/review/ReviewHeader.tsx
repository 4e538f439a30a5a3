import CalendarDays from "lucide-react-native/icons/calendar-days";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { Banner, Card, Icon, Text } from "@/components/ui";
import { useToday } from "@/hooks/useNow";
import { formatCount } from "@/lib/format";
import { formatOutcomeCounts, formatSheetDates, isReimport } from "@/lib/imports/format";
import { NameQuestions } from "./NameQuestions";
import { OwnRowFilter } from "./OwnRowFilter";
import { PageThumbnail } from "./PageThumbnail";
import { useReview } from "./review-context";

export function ReviewHeader() {
  const { job, review, openSheet } = useReview();
  const today = useToday();
  const uncertainCount = job.rows.filter(({ uncertainty }) => uncertainty).length;

  return (
    <View className="mb-2 gap-3">
      <OfflineBanner />
      <View className="flex-row gap-3">
        <PageThumbnail job={job} />
        <View className="flex-1 justify-center gap-2">
          <Card
            onPress={() => openSheet({ type: "dates" })}
            className="min-h-11 flex-row items-center gap-2 border-line-strong py-2"
          >
            <View className="hidden min-[360px]:flex">
              <Icon icon={CalendarDays} color="accent" size={18} />
            </View>
            <Text variant="strong" className="flex-1">
              {formatSheetDates(job, today)}
            </Text>
            <Text variant="strong" color="accent">
              Change
            </Text>
          </Card>
          <Text variant="strong" weight="bold" className="px-0.5">
            {formatCount(job.rows.length, "shift")}
            {uncertainCount > 0 && <Text color="warning"> · {uncertainCount} to check</Text>}
          </Text>
        </View>
      </View>
      {isReimport(review.counts) && (
        <Banner
          tone="primary"
          title="Compared with the schedule"
          message={formatOutcomeCounts(review.counts)}
        />
      )}
      {!!job.lastDate && job.lastDate < today && (
        <Banner
          tone="warning"
          title="These dates have passed"
          message="If the sheet is for another week, tap Change."
        />
      )}
      <OwnRowFilter placement="header" />
      <NameQuestions />
    </View>
  );
}
