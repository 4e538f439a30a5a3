import { getLeadingNotice } from "@rotapin/core/alerts/target";
import { describeAlert } from "@rotapin/core/alerts/wording";
import type { Alert } from "@rotapin/core/schemas/alerts";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Flag from "lucide-react-native/icons/flag";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Users from "lucide-react-native/icons/users";
import { useMemo } from "react";
import { Pressable, View } from "react-native";
import { Card, IconCircle, Text } from "@/components/ui";
import { joinDetails } from "@/lib/format";
import { formatTimeAgo } from "@/lib/format-time";
import { openNotificationLink } from "@/lib/notifications/open-link";
import { useClockStore } from "@/lib/state/clock-store";
import { AcknowledgeButton } from "./AcknowledgeButton";
import { AlertItemRows, AlertItemText } from "./AlertItems";

function getIcon({ target, content }: Alert): LucideIcon {
  if (target.screen === "swaps") return ArrowLeftRight;
  if (target.screen === "timeOff") return TreePalm;
  if (target.screen === "messageReports") return Flag;
  if (content.cause === "nudge") return BellRing;
  if (content.ownChangeCount === 0) return Users;
  return content.newShiftCount === content.ownChangeCount ? CalendarPlus : CalendarClock;
}

interface AlertCardProps {
  alert: Alert;
  isNew: boolean;
  showTeamName: boolean;
  now: Date;
}

export function AlertCard({ alert, isNew, showTeamName, now }: AlertCardProps) {
  const { teamId, teamName, actorName, createdAt, unconfirmedChangeIds } = alert;
  const uses24HourClock = useClockStore((state) => state.uses24HourClock);
  const { title, items, footer } = useMemo(
    () => describeAlert(alert, uses24HourClock),
    [alert, uses24HourClock],
  );
  const isUnconfirmed = unconfirmedChangeIds.length > 0;
  const actorDetail = actorName && !title.includes(actorName) ? actorName : null;
  const tone = isUnconfirmed ? "warning" : "primary";
  const hasShiftRows = items.length > 1 && !getLeadingNotice(alert.content);

  return (
    <Card testID="alert-card" tone={isUnconfirmed || isNew ? tone : undefined} className="p-0">
      <Pressable
        role="button"
        onPress={() => openNotificationLink(alert)}
        className="flex-row gap-3 p-3 active:opacity-70"
      >
        <IconCircle
          icon={getIcon(alert)}
          tone={tone}
          className={isNew && !isUnconfirmed ? "bg-surface" : undefined}
        />
        <View className="flex-1 gap-1.5">
          <View>
            <Text weight="bold">{title}</Text>
            <Text variant="caption">
              {isNew && (
                <Text color="accent" weight="bold">
                  {"New · "}
                </Text>
              )}
              {joinDetails(actorDetail, showTeamName && teamName, formatTimeAgo(createdAt, now))}
            </Text>
          </View>
          {!hasShiftRows && items.map((item, index) => <AlertItemText key={index} item={item} />)}
        </View>
      </Pressable>
      {hasShiftRows && <AlertItemRows items={items} />}
      {!!footer && (
        <Text variant="caption" className="mx-3 border-t border-line py-2.5">
          {footer}
        </Text>
      )}
      {isUnconfirmed && (
        <View className="items-end px-3 pb-3">
          <AcknowledgeButton key={alert.id} teamId={teamId} changeIds={unconfirmedChangeIds} />
        </View>
      )}
    </Card>
  );
}
