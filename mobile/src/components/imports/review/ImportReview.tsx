import type { ImportJob, Review } from "@rotapin/core/schemas/imports";
import Camera from "lucide-react-native/icons/camera";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { IconButton, Screen, SectionLabel, VirtualList } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import type { ImportSource } from "@/hooks/useImportUpload";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { listReviewItems, type ReviewItem } from "@/lib/imports/review-items";
import { CellCard } from "./CellCard";
import { ComparisonRow } from "./ComparisonRow";
import { PageColumn } from "./PageColumn";
import { PublishButton } from "./PublishButton";
import { ReviewContext, type ReviewSheet } from "./review-context";
import { ReviewHeader } from "./ReviewHeader";
import { ReviewOptions } from "./ReviewOptions";
import { ReviewSheets } from "./ReviewSheets";
import { ReviewWarnings } from "./ReviewWarnings";
import { TermQuestion } from "./TermQuestion";
import { UncertainRowCard } from "./UncertainRowCard";

function renderItem({ item }: { item: ReviewItem }) {
  switch (item.type) {
    case "heading":
      return <SectionLabel title={item.title} detail={item.detail} className="mb-1.5 mt-1" />;
    case "warnings":
      return <ReviewWarnings />;
    case "term":
      return <TermQuestion term={item.term} />;
    case "uncertainRow":
      return <UncertainRowCard row={item.row} comparison={item.comparison} />;
    case "cell":
      return <CellCard cell={item.cell} isDeleted={item.isDeleted} />;
    case "comparison":
      return <ComparisonRow item={item} />;
  }
}

interface ImportReviewProps {
  job: ImportJob;
  review: Review;
  onStartImport: (source: ImportSource) => void;
}

export function ImportReview({ job, review, onStartImport }: ImportReviewProps) {
  const team = useCurrentTeam();
  const hasPageColumn = useWindowLayout().isWide && job.pages.length > 0;
  const [sheet, setSheet] = useState<ReviewSheet | null>(null);
  const context = useMemo(() => ({ job, review, openSheet: setSheet }), [job, review]);
  const items = useMemo(() => listReviewItems(job.rows, review), [job.rows, review]);

  const restartButton = job.fileName ? (
    <IconButton
      variant="header"
      icon={FileSpreadsheet}
      label="Choose another file"
      onPress={() => onStartImport("file")}
    />
  ) : (
    <IconButton
      variant="header"
      icon={Camera}
      label="Retake"
      onPress={() => onStartImport("camera")}
    />
  );
  return (
    <ReviewContext value={context}>
      <Screen
        title="Review import"
        subtitle={team.name}
        backIcon="close"
        right={restartButton}
        scroll={false}
        wide={hasPageColumn}
        contentClassName="flex-row"
        footer={
          <View className={hasPageColumn ? "w-[448px] self-end" : "w-full"}>
            <PublishButton />
          </View>
        }
      >
        {hasPageColumn && <PageColumn job={job} />}
        <View className={hasPageColumn ? "w-[480px]" : "flex-1"}>
          <VirtualList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            ListHeaderComponent={ReviewHeader}
            ListFooterComponent={ReviewOptions}
            contentContainerStyle={{ padding: 16 }}
          />
        </View>
      </Screen>
      <ReviewSheets sheet={sheet} onClose={() => setSheet(null)} />
    </ReviewContext>
  );
}
