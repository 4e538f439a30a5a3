import { create } from "zustand";

type ToastTone = "success" | "error" | "info";

interface ToastState {
  toast: { message: string; tone: ToastTone } | null;
  /** Mounted hosts in stacking order. Each open sheet adds one; only the last shows the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Shows a short message, replacing any that is visible. */
export function showToast(message: string, tone: ToastTone = "success"): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
