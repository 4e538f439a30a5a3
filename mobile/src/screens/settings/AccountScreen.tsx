import { updateUserSchema } from "@rotapin/core/schemas/users";
import AtSign from "lucide-react-native/icons/at-sign";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { RenameRow } from "@/components/settings/RenameRow";
import { Banner, Button, ListGroup, ListRow, Screen } from "@/components/ui";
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
      <Banner
        icon={ShieldCheck}
        message="Teammates only see your name, never your e-mail or phone number."
      />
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
