import type { ImportJob } from "@rotapin/core/schemas/imports";
import { ScrollView, View } from "react-native";
import { AuthenticatedImage } from "@/components/ui";
import { getPagePath } from "@/lib/imports/page-paths";

/** The import's pages at full width, to check the rows against in a wide window. */
export function PageColumn({ job: { id, pages } }: { job: ImportJob }) {
  return (
    <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-3 py-4 pl-4">
      {pages.map(({ width, height }, pageIndex) => (
        <View key={pageIndex} className="overflow-hidden rounded-2xl border border-line bg-subtle">
          <AuthenticatedImage
            path={getPagePath(id, pageIndex)}
            label={`Page ${pageIndex + 1} of the imported schedule`}
            style={{ width: "100%", aspectRatio: width / height }}
          />
        </View>
      ))}
    </ScrollView>
  );
}
