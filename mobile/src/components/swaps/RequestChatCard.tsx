import type { RequestAction, SwapRequest } from "@rotapin/core/schemas/swaps";
import { Pressable, View } from "react-native";
import { Card, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useRequestControls } from "@/hooks/useRequestControls";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { useRequest } from "@/lib/queries/swaps";
import { formatShiftLabels, formatShiftPart } from "@/lib/swaps/shift-labels";
import { formatRequestOutcome, formatRequestTitle } from "@/lib/swaps/wording";
import { useRootNavigation } from "@/navigation/stack";
import { RequestActionButton } from "./RequestActionButton";
import { RequestStatusBadge } from "./RequestStatusBadge";
import { RequestWarnings } from "./RequestWarnings";
import { RoleCaption } from "./ShiftPanels";
import { ShiftUpdateWarning } from "./ShiftUpdateWarning";

const CHAT_ACTIONS: RequestAction[] = ["offer", "withdraw", "approve"];

function RequestSummary({ request }: { request: SwapRequest }) {
  const navigation = useRootNavigation();
  const viewerId = useCurrentUser().id;
  const display = useTimeDisplay();
  const controls = useRequestControls(request);
  const actions = controls.actions.filter((action) => CHAT_ACTIONS.includes(action));
  const { shift, part } = request;
  const shiftId = request.partShiftId ?? request.shiftId;
  const { date, times } = formatShiftLabels(part ?? shift, display);
  const outcome = formatRequestOutcome(request, viewerId);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => navigation.navigate("ShiftDetail", { shiftId })}
        className="active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" color="accent">
            {request.type === "openShift" ? "Open shift" : "Cover request"}
          </Text>
          <RequestStatusBadge request={request} />
        </View>
        <Text variant="heading">{times}</Text>
        <RoleCaption text={date} roleLabel={shift.roleLabel} />
        {part && <Text variant="caption">{formatShiftPart(shift, part, display)}</Text>}
      </Pressable>
      {(request.takerId || outcome) && (
        <View>
          {request.takerId && <Text variant="strong">{formatRequestTitle(request, viewerId)}</Text>}
          {outcome && <Text variant="caption">{outcome}</Text>}
        </View>
      )}
      <ShiftUpdateWarning request={request} />
      <RequestWarnings request={request} actions={actions} />
      {actions.map((action) => (
        <RequestActionButton key={action} action={action} controls={controls} />
      ))}
    </>
  );
}

/** A cover request or an open shift inside a chat message, in its current state. */
export function RequestChatCard({ requestId }: { requestId: string }) {
  const { data: request, error } = useRequest(requestId);
  return (
    <Card
      testID="request-chat-card"
      className="min-h-[92px] w-[290px] max-w-full justify-center gap-2 border-primary-line"
    >
      {request ? (
        <RequestSummary request={request} />
      ) : (
        <Text color="muted" className="text-center">
          {error ? "Couldn't load this request" : "Loading request…"}
        </Text>
      )}
    </Card>
  );
}
