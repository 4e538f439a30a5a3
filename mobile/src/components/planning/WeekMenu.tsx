import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Printer from "lucide-react-native/icons/printer";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { useState, type ReactNode } from "react";
import { Pressable } from "react-native";
import { ActionSheet, Icon, type SheetAction } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useToday } from "@/hooks/useNow";
import { usePrintWeek } from "@/hooks/usePrintWeek";
import { formatWeekRange } from "@/lib/format-time";
import { useRootNavigation } from "@/navigation/stack";

/** Turns the week's title, given as `children`, into the button that opens the planning menu. */
export function WeekMenu({ weekStart, children }: { weekStart: string; children: ReactNode }) {
  const { navigate } = useRootNavigation();
  const isAdmin = useCurrentTeam().role === "admin";
  const weekRange = formatWeekRange(weekStart, useToday());
  const printWeek = usePrintWeek();
  const [isOpen, setIsOpen] = useState(false);

  const params = { date: weekStart };
  const copyAction = {
    label: "Copy this week",
    icon: Copy,
    onPress: () => navigate("CopyWeek", params),
  };
  const memberActions: SheetAction[] = [
    { label: "My month", icon: CalendarDays, onPress: () => navigate("MyMonth") },
    { label: "Time off", icon: TreePalm, onPress: () => navigate("TimeOff") },
    { label: "Weekly hours", icon: Clock, onPress: () => navigate("WeeklyHours", params) },
    { label: "Calendar feed", icon: CalendarSync, onPress: () => navigate("CalendarFeed") },
    {
      label: "Export schedule",
      icon: FileSpreadsheet,
      onPress: () => navigate("ExportSchedule", params),
    },
    { label: "Print this week", icon: Printer, onPress: () => printWeek(weekStart) },
  ];

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${weekRange}, planning menu`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-full flex-row items-center gap-1 active:opacity-70"
      >
        {children}
        <Icon icon={ChevronDown} size={16} strokeWidth={2.4} />
      </Pressable>
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Planning"
        subtitle={weekRange}
        actions={isAdmin ? [copyAction, ...memberActions] : memberActions}
      />
    </>
  );
}
