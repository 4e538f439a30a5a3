import type { ImportJob } from "@rotapin/core/schemas/imports";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { AuthenticatedImage, Icon, IconButton, Text } from "@/components/ui";
import { getCropPath, getPagePath } from "@/lib/imports/page-paths";

const THUMBNAIL_SIZE = { width: 84, height: 80 };
const FIRST_PAGE = { pageIndex: 0, left: 0, top: 0, width: 1, height: 1 };

/** Opens the import's pages full screen. Spreadsheets have no pages, and show nothing. */
export function PageThumbnail({ job: { id, pages, fileName } }: { job: ImportJob }) {
  const [isOpen, setIsOpen] = useState(false);
  const [pageIndex, setPageIndex] = useState(0);
  const page = pages[pageIndex];
  if (!page) return null;

  const photo = { ...page, path: getPagePath(id, pageIndex), label: "The imported schedule" };
  return (
    <>
      <Pressable
        role="button"
        aria-label={fileName ? "View the file" : "View the photo"}
        onPress={() => setIsOpen(true)}
        className="self-center overflow-hidden rounded-xl border border-line bg-subtle active:opacity-70"
      >
        <AuthenticatedImage
          path={getCropPath(id, FIRST_PAGE)}
          label={photo.label}
          style={THUMBNAIL_SIZE}
        />
        <View className="absolute bottom-1 right-1 rounded-md bg-ink p-1">
          <Icon icon={Maximize2} color="canvas" size={13} />
        </View>
      </Pressable>
      <PhotoViewer photo={isOpen ? photo : null} onClose={() => setIsOpen(false)}>
        {pages.length > 1 && (
          <>
            <IconButton
              variant="header"
              icon={ChevronLeft}
              label="Previous page"
              disabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
            <Text variant="strong" color="on-primary">
              {pageIndex + 1} / {pages.length}
            </Text>
            <IconButton
              variant="header"
              icon={ChevronRight}
              label="Next page"
              disabled={pageIndex === pages.length - 1}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
          </>
        )}
      </PhotoViewer>
    </>
  );
}
