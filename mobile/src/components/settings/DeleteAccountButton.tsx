import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash-2";
import { Button } from "@/components/ui";
import { clearAccountData } from "@/lib/account";
import { api, ignoredDataSchema } from "@/lib/api/client";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { showToast } from "@/lib/state/toast-store";

async function deleteAccount() {
  await api.delete("/me", ignoredDataSchema);
  await clearAccountData();
  showToast("Your account was deleted", "success");
}

export function DeleteAccountButton() {
  const { mutate, isPending } = useMutation({ mutationFn: deleteAccount });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: "Delete your account?",
      message:
        "Your name, contact and messages are erased, and your coming shifts become unassigned. Teams with no one else in them are deleted. This can't be undone.",
      confirmLabel: "Delete account",
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <Button
      variant="dangerOutline"
      icon={Trash}
      label="Delete my account"
      isLoading={isPending}
      onPress={confirmDeletion}
    />
  );
}
