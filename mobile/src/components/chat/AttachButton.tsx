import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { Linking } from "react-native";
import { ActionSheet, IconButton, Sheet } from "@/components/ui";
import { usePhotoAttachment } from "@/hooks/usePhotoAttachment";
import { isDesktopBrowser } from "@/lib/device/desktop";
import { setDraftAttachment } from "@/lib/state/chat-store";
import { ShiftPicker } from "./ShiftPicker";

interface AttachButtonProps {
  conversationId: string;
  disabled: boolean;
}

/** Adds a shift or a photo to the conversation's draft. */
export function AttachButton({ conversationId, disabled }: AttachButtonProps) {
  const [openSheet, setOpenSheet] = useState<"menu" | "shifts" | "cameraDenied" | null>(null);
  const attachPhoto = usePhotoAttachment(conversationId, () => setOpenSheet("cameraDenied"));
  const closeSheet = () => setOpenSheet(null);
  const libraryAction = {
    label: "Choose from library",
    icon: Images,
    onPress: () => attachPhoto("library"),
  };
  const photoActions = isDesktopBrowser()
    ? [{ ...libraryAction, label: "Choose a photo" }]
    : [
        { label: "Take a photo", icon: Camera, onPress: () => attachPhoto("camera") },
        libraryAction,
      ];

  function attachShift(shiftId: string) {
    setDraftAttachment(conversationId, { shiftId });
    closeSheet();
  }

  return (
    <>
      <IconButton
        variant="soft"
        icon={Plus}
        label="Attach a shift or a photo"
        disabled={disabled}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title="Add to your message"
        actions={[
          { label: "Attach a shift", icon: CalendarPlus, onPress: () => setOpenSheet("shifts") },
          ...photoActions,
        ]}
      />
      <ActionSheet
        isOpen={openSheet === "cameraDenied"}
        onClose={closeSheet}
        title="Camera access is off"
        subtitle="Allow it in Settings, or choose a photo from your library."
        actions={[
          libraryAction,
          { label: "Open Settings", icon: Settings, onPress: () => Linking.openSettings() },
        ]}
      />
      <Sheet
        isOpen={openSheet === "shifts"}
        onClose={closeSheet}
        title="Attach a shift"
        scroll={false}
      >
        <ShiftPicker onSelect={({ id }) => attachShift(id)} />
      </Sheet>
    </>
  );
}
