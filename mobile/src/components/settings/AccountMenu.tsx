import CircleUser from "lucide-react-native/icons/circle-user";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ActionSheet, IconButton } from "@/components/ui";
import { useAccountDeletion } from "@/hooks/useAccountDeletion";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useSignOut } from "@/hooks/useSignOut";

/** The account actions that must be reachable without a team, which Settings requires. */
export function AccountMenu() {
  const user = useCurrentUser();
  const signOut = useSignOut();
  const { confirmDeletion, isPending } = useAccountDeletion();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="header"
        icon={CircleUser}
        label="Account"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Account"
        subtitle={user.authSubject}
        actions={[
          { label: "Sign out", icon: LogOut, onPress: signOut },
          {
            label: "Delete my account",
            icon: Trash,
            isDestructive: true,
            disabled: isPending,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
