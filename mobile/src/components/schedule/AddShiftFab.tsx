import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Camera from "lucide-react-native/icons/camera";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { ActionSheet, Fab } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRootNavigation } from "@/navigation/stack";

/** Adds a shift on `date`. Admins first choose between that and importing a photo. */
export function AddShiftFab({ date }: { date: string }) {
  const navigation = useRootNavigation();
  const isAdmin = useCurrentTeam().role === "admin";
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openEditor = () => navigation.navigate("ShiftEditor", { date });

  if (!isAdmin) return <Fab icon={Plus} label="Add shift" onPress={openEditor} />;
  return (
    <>
      <Fab icon={Plus} label="Add" onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        title="Add to the schedule"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: "Import photo",
            description: isOnline ? "Read a whole schedule from a photo or file" : "You're offline",
            icon: Camera,
            disabled: !isOnline,
            onPress: () => navigation.navigate("ImportPhoto"),
          },
          {
            label: "Add shift",
            description: "Enter one by hand",
            icon: CalendarPlus,
            onPress: openEditor,
          },
        ]}
      />
    </>
  );
}
