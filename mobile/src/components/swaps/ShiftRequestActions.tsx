import type { Shift } from "@rotapin/core/schemas/shifts";
import type { RequestType, SwapRequest } from "@rotapin/core/schemas/swaps";
import { listCreatableTypes } from "@rotapin/core/swaps/state-machine";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { Button, Card, Icon, Sheet, Text } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { useRequests } from "@/lib/queries/swaps";
import { findShiftRequest } from "@/lib/swaps/lists";
import { formatRequestTitle } from "@/lib/swaps/wording";
import { useRootNavigation } from "@/navigation/stack";
import { CoverSheet } from "./CoverSheet";
import { REQUEST_TYPE_OPTIONS } from "./request-types";
import { RequestCard } from "./RequestCard";
import { RequestStatusBadge } from "./RequestStatusBadge";

/** A one-line summary. The full card opens in a sheet, where its warnings have room to scroll. */
function UnfinishedRequestRow({ request }: { request: SwapRequest }) {
  const viewerId = useCurrentUser().id;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Card
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-2 border-primary-line py-2"
      >
        <Icon icon={REQUEST_TYPE_OPTIONS[request.type].icon} color="accent" size={18} />
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {formatRequestTitle(request, viewerId)}
        </Text>
        <RequestStatusBadge request={request} />
        <Icon icon={ChevronRight} size={18} />
      </Card>
      <Sheet isOpen={isOpen} onClose={closeSheet} title="Request details">
        <OfflineBanner />
        <RequestCard request={request} onNavigate={closeSheet} />
      </Sheet>
    </>
  );
}

function NewRequestButtons({ shift }: { shift: Shift }) {
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const [isCoverSheetOpen, setIsCoverSheetOpen] = useState(false);
  const types = listCreatableTypes(shift, useCurrentActor(), useNow());
  if (types.length === 0) return null;

  function startRequest(type: RequestType) {
    if (type === "swap") navigation.navigate("SwapPicker", { shiftId: shift.id });
    else setIsCoverSheetOpen(true);
  }

  return (
    <>
      <View className="flex-row gap-2">
        {types.map((type) => (
          <Button
            key={type}
            variant="soft"
            icon={REQUEST_TYPE_OPTIONS[type].icon}
            label={REQUEST_TYPE_OPTIONS[type].label}
            disabled={!isOnline}
            onPress={() => startRequest(type)}
            size="compact"
            className="flex-1"
          />
        ))}
      </View>
      <CoverSheet
        key={shift.id}
        shift={shift}
        isOpen={isCoverSheetOpen}
        onClose={() => setIsCoverSheetOpen(false)}
      />
    </>
  );
}

/** The shift's unfinished request or, if it has none, the buttons that start one. */
export function ShiftRequestActions({ shift }: { shift: Shift }) {
  const request = findShiftRequest(useRequests().data, shift.id);
  return request ? <UnfinishedRequestRow request={request} /> : <NewRequestButtons shift={shift} />;
}
