import { updateUserSchema } from "@rotapin/core/schemas/users";
import AtSign from "lucide-react-native/icons/at-sign";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { PrivacyBanner } from "@/components/auth/PrivacyBanner";
import { RenameRow } from "@/components/settings/RenameRow";
import { Button, ListGroup, ListRow, Screen } from "@/components/ui";
import { useAccountDeletion } from "@/hooks/useAccountDeletion";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { updateDisplayName } from "@/lib/queries/account";

export function AccountScreen() {
  const user = useCurrentUser();
  const { confirmDeletion, isPending } = useAccountDeletion();
  return (
    <Screen title="Account">
      <ListGroup>
        <RenameRow
          label="Your name"
          name={user.displayName}
          nameSchema={updateUserSchema.shape.displayName}
          onSave={updateDisplayName}
        />
        <ListRow icon={AtSign} title="You sign in with" subtitle={user.authSubject} />
      </ListGroup>
      <PrivacyBanner />
      <View className="grow" />
      <Button
        variant="dangerOutline"
        icon={Trash}
        label="Delete my account"
        isLoading={isPending}
        onPress={confirmDeletion}
      />
    </Screen>
  );
}
