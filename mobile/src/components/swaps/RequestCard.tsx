import type { SwapRequest } from "@rotapin/core/schemas/swaps";
import { listPartyIds } from "@rotapin/core/swaps/state-machine";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { View } from "react-native";
import { Avatar, Button, Card, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useNow } from "@/hooks/useNow";
import { useRequestControls } from "@/hooks/useRequestControls";
import { joinDetails } from "@/lib/format";
import { formatTimeAgo } from "@/lib/format-time";
import {
  formatRequestOutcome,
  formatRequestTitle,
  formatRequestType,
  getRequestSubject,
} from "@/lib/swaps/wording";
import { useRootNavigation } from "@/navigation/stack";
import { RejectMenu } from "./RejectMenu";
import { RequestActionButton } from "./RequestActionButton";
import { RequestShifts } from "./RequestShifts";
import { RequestStatusBadge } from "./RequestStatusBadge";
import { RequestWarnings } from "./RequestWarnings";
import { ShiftUpdateWarning } from "./ShiftUpdateWarning";

const BUTTON_CLASSES = "grow basis-[7.75rem]";

interface RequestCardProps {
  request: SwapRequest;
  /** Called before the card opens another screen. */
  onNavigate?: () => void;
}

export function RequestCard({ request, onNavigate }: RequestCardProps) {
  const navigation = useRootNavigation();
  const viewerId = useCurrentUser().id;
  const now = useNow();
  const controls = useRequestControls(request);
  const title = formatRequestTitle(request, viewerId);
  const outcome = formatRequestOutcome(request, viewerId);
  const age = formatTimeAgo(request.closedAt ?? request.createdAt, now);
  const hasRejectMenu = request.status === "open" && controls.actions.includes("reject");
  const buttonActions = controls.actions.filter((action) => action !== "reject" || !hasRejectMenu);
  const otherPartyId = listPartyIds(request).find((userId) => userId !== viewerId);

  function openShift(shiftId: string) {
    onNavigate?.();
    navigation.navigate("ShiftDetail", { shiftId });
  }

  function openDirectChat(userId: string) {
    onNavigate?.();
    navigation.navigate("DirectChat", { userId });
  }

  return (
    <Card testID="request-card" className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <Avatar {...getRequestSubject(request)} size={36} />
        <View className="flex-1 flex-row flex-wrap items-center gap-1">
          <View className="shrink grow basis-[8rem]">
            <Text weight="bold">{title}</Text>
            <Text variant="caption">{joinDetails(formatRequestType(request, viewerId), age)}</Text>
          </View>
          <RequestStatusBadge request={request} />
        </View>
        {hasRejectMenu && (
          <RejectMenu
            key={request.id}
            title={title}
            onReject={() => controls.performAction("reject")}
          />
        )}
      </View>
      <RequestShifts request={request} onOpenShift={openShift} />
      {request.note && !request.closedAt && <Text>{request.note}</Text>}
      <RequestWarnings request={request} actions={controls.actions} />
      {outcome && <Text variant="caption">{outcome}</Text>}
      <ShiftUpdateWarning request={request} />
      {!request.closedAt && (
        <View className="flex-row flex-wrap gap-2">
          {otherPartyId && buttonActions.length < 2 && (
            <Button
              variant="outline"
              size="compact"
              icon={MessageCircle}
              label="Message"
              onPress={() => openDirectChat(otherPartyId)}
              className={BUTTON_CLASSES}
            />
          )}
          {buttonActions.map((action) => (
            <RequestActionButton
              key={action}
              action={action}
              controls={controls}
              className={BUTTON_CLASSES}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
