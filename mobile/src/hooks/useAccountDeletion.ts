import { useMutation } from "@tanstack/react-query";
import { deleteAccount } from "@/lib/account";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { showToast } from "@/lib/state/toast-store";

export function useAccountDeletion() {
  const { mutate, isPending } = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast("Your account was deleted"),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: "Delete your account?",
      message:
        "Your name, contact and messages are erased, and your upcoming shifts become unassigned. Teams with no one else in them are deleted. This can't be undone.",
      confirmLabel: "Delete account",
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmDeletion, isPending };
}
