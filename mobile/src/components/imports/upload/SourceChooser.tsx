import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Images from "lucide-react-native/icons/images";
import { Linking, View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { Banner, Button, ListGroup, ListRow, Text } from "@/components/ui";
import type { ImportSource, ImportUpload } from "@/hooks/useImportUpload";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorMessage, hasErrorStatus } from "@/lib/api/errors";
import { isDesktopBrowser } from "@/lib/device/desktop";
import { RecentImports } from "./RecentImports";
import { SheetIllustration } from "./SheetIllustration";

const REJECTED_FILE_STATUSES = [413, 415, 422];

interface SourcesProps {
  disabled: boolean;
  onSelect: (source: ImportSource) => void;
}

function Introduction({ title, advice }: { title: string; advice: string }) {
  return (
    <View className="max-w-[340px] gap-1.5 self-center py-3">
      <SheetIllustration />
      <Text role="heading" aria-level={2} variant="title" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {advice} You check it before anyone sees it.
      </Text>
    </View>
  );
}

function PhoneSources({ disabled, onSelect }: SourcesProps) {
  return (
    <>
      <Introduction
        title="Photograph the schedule"
        advice="Fit the whole sheet in, with its names and dates."
      />
      <Button
        size="large"
        icon={Camera}
        label="Take a photo"
        disabled={disabled}
        onPress={() => onSelect("camera")}
      />
      <ListGroup>
        <ListRow
          icon={Images}
          title="Choose from library"
          subtitle="A photo or a screenshot"
          disabled={disabled}
          onPress={() => onSelect("library")}
        />
        <ListRow
          icon={FileSpreadsheet}
          title="Choose a file"
          subtitle="PDF, Excel or CSV"
          disabled={disabled}
          onPress={() => onSelect("file")}
        />
      </ListGroup>
    </>
  );
}

function DesktopSources({ disabled, onSelect }: SourcesProps) {
  return (
    <>
      <Introduction
        title="Upload the schedule"
        advice="Use a photo, or a PDF, Excel or CSV file."
      />
      <View className="flex-row justify-center gap-2">
        <Button
          size="large"
          icon={Images}
          label="Choose a photo"
          disabled={disabled}
          onPress={() => onSelect("library")}
          className="shrink basis-52"
        />
        <Button
          size="large"
          variant="soft"
          icon={FileSpreadsheet}
          label="Choose a file"
          disabled={disabled}
          onPress={() => onSelect("file")}
          className="shrink basis-52"
        />
      </View>
    </>
  );
}

export function SourceChooser({ upload }: { upload: ImportUpload }) {
  const { error, isCameraDenied, startImport, retryUpload } = upload;
  const isOffline = !useIsOnline();
  const Sources = isDesktopBrowser() ? DesktopSources : PhoneSources;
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
      <Sources disabled={isOffline} onSelect={startImport} />
      <RecentImports onOpen={upload.clearErrors} />
    </>
  );
}
