import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Images from "lucide-react-native/icons/images";
import { Linking, View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { Banner, Button, ListGroup, ListRow, Text } from "@/components/ui";
import type { ImportUpload } from "@/hooks/useImportUpload";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorMessage, hasErrorStatus } from "@/lib/api/errors";
import { RecentImports } from "./RecentImports";
import { SheetIllustration } from "./SheetIllustration";

const REJECTED_FILE_STATUSES = [413, 415, 422];

export function SourceChooser({ upload }: { upload: ImportUpload }) {
  const { error, isCameraDenied, startImport, retryUpload } = upload;
  const isOffline = !useIsOnline();
  return (
    <>
      <OfflineBanner />
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon={CameraOff}
          title="Camera access is off"
          message="Allow it in Settings, or choose a photo from your library."
        >
          <Button variant="outline" label="Open Settings" onPress={() => Linking.openSettings()} />
        </Banner>
      )}
      {error && (
        <Banner tone="danger" title="Couldn't upload this" message={getErrorMessage(error)}>
          {!hasErrorStatus(error, ...REJECTED_FILE_STATUSES) && (
            <Button variant="outline" label="Try again" onPress={retryUpload} />
          )}
        </Banner>
      )}
      <View className="max-w-[340px] gap-1.5 self-center py-3">
        <SheetIllustration />
        <Text role="heading" aria-level={2} variant="title" className="mt-3 text-center">
          Photograph the schedule
        </Text>
        <Text color="muted" className="text-center">
          Fit the whole sheet in, with its names and dates. You check it before anyone sees it.
        </Text>
      </View>
      <Button
        size="large"
        icon={Camera}
        label="Take a photo"
        disabled={isOffline}
        onPress={() => startImport("camera")}
      />
      <ListGroup>
        <ListRow
          icon={Images}
          title="Choose from library"
          subtitle="A photo or a screenshot"
          disabled={isOffline}
          onPress={() => startImport("library")}
        />
        <ListRow
          icon={FileSpreadsheet}
          title="Choose a file"
          subtitle="PDF, Excel or CSV"
          disabled={isOffline}
          onPress={() => startImport("file")}
        />
      </ListGroup>
      <RecentImports onOpen={upload.clearErrors} />
    </>
  );
}
