import type { Person } from "@rotapin/core/schemas/chat";
import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { ActionSheet, IconButton, type SheetAction } from "@/components/ui";
import { useSetBlocked } from "@/lib/queries/moderation";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { useRootNavigation } from "@/navigation/stack";

export function DirectChatMenu({ peer, isBlocked }: { peer: Person; isBlocked: boolean }) {
  const navigation = useRootNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const setBlocked = useSetBlocked(peer.userId);

  async function confirmBlock() {
    const isConfirmed = await requestConfirmation({
      title: `Block ${peer.displayName}?`,
      message: "You won't be able to send each other direct messages. Team chat stays the same.",
      confirmLabel: "Block",
      isDestructive: true,
    });
    if (isConfirmed) setBlocked.mutate(true);
  }

  const actions: SheetAction[] = [
    {
      label: "View profile",
      icon: UserRound,
      onPress: () => navigation.navigate("MemberProfile", { userId: peer.userId }),
    },
  ];
  if (!isBlocked) {
    actions.push({
      label: "Block direct messages",
      icon: Ban,
      isDestructive: true,
      onPress: confirmBlock,
    });
  }

  return (
    <>
      <IconButton
        variant="header"
        icon={Ellipsis}
        label="Chat options"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={peer.displayName}
        actions={actions}
      />
    </>
  );
}
