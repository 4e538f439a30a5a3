import Ban from "lucide-react-native/icons/ban";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useState } from "react";
import { ActionSheet, IconButton } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Rejecting a request that nobody has agreed to is rare, so it is not one of the card's buttons. */
export function RejectMenu({ title, onReject }: { title: string; onReject: () => void }) {
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="More actions"
        onPress={() => setIsOpen(true)}
        className="-mx-3 -my-1"
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={[
          {
            label: "Reject request",
            description: isOnline ? "The schedule stays as it is" : "You're offline",
            icon: Ban,
            isDestructive: true,
            disabled: !isOnline,
            onPress: onReject,
          },
        ]}
      />
    </>
  );
}
