import { create } from "zustand";
import { registerSignOutCleanup } from "./session-store";

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ confirmation: null }));

export function answerConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useConfirmationStore.getState();
  useConfirmationStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

/** Opens the confirmation dialog. Resolves with false if it is cancelled or replaced. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...options, resolve } }),
  );
}

registerSignOutCleanup(() => answerConfirmation(false));
