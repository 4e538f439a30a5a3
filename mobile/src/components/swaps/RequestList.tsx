import type { SwapRequest } from "@rotapin/core/schemas/swaps";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hand from "lucide-react-native/icons/hand";
import { View } from "react-native";
import { Button, EmptyState, SectionLabel, VirtualList } from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { listTabRequests, type SwapsTab } from "@/lib/swaps/lists";
import { useRootNavigation } from "@/navigation/stack";
import { RequestCard } from "./RequestCard";

const EMPTY_STATES = {
  open: {
    icon: ArrowLeftRight,
    title: "No open requests",
    message: "Shifts that need cover and swaps that need your reply show up here.",
  },
  mine: {
    icon: Hand,
    title: "No requests of yours",
    message: "Can't make a shift? Swap it with a teammate or ask the team to cover it.",
  },
  approval: {
    icon: CircleCheck,
    title: "Nothing to approve",
    message: "When your team requires approval, agreed swaps and covers wait for you here.",
  },
};

export function RequestList({ requests, tab }: { requests: SwapRequest[]; tab: SwapsTab }) {
  const navigation = useRootNavigation();
  const bottomInset = useBottomInset();
  const { unfinished, closed } = listTabRequests(requests, tab, useCurrentActor());

  return (
    <VirtualList
      data={[...unfinished, ...closed]}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}
      renderItem={({ item, index }) => (
        <View className="gap-2 pb-2.5">
          {index === unfinished.length && (
            <SectionLabel
              title={tab === "approval" ? "Recent decisions" : "History"}
              className="mt-1.5"
            />
          )}
          <RequestCard request={item} />
        </View>
      )}
      ListEmptyComponent={
        <EmptyState {...EMPTY_STATES[tab]}>
          {tab !== "approval" && (
            <Button
              variant="soft"
              label="Request a swap or cover"
              onPress={() => navigation.navigate("NewRequest")}
            />
          )}
        </EmptyState>
      }
    />
  );
}
