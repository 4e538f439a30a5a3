import type { RequestAction, SwapRequest } from "@rotapin/core/schemas/swaps";
import { formatDateAndTimeRange, type TimeDisplay } from "@rotapin/core/time/format";
import type { requestConfirmation } from "@/lib/state/confirmation-store";

type Confirmation = Parameters<typeof requestConfirmation>[0];

/** The question to ask before an action that cannot be undone; null if none is needed. */
export function getActionConfirmation(
  request: SwapRequest,
  action: RequestAction,
  { requireApproval, display }: { requireApproval: boolean; display: TimeDisplay },
): Confirmation | null {
  const refusal = {
    message: "The schedule stays as it is.",
    cancelLabel: "Go back",
    isDestructive: true,
  };
  const commitment = `You'll work ${formatDateAndTimeRange(request.part ?? request.shift, display)}`;
  switch (action) {
    case "offer":
      if (requireApproval) return null;
      return { title: "Take this shift?", message: `${commitment}.`, confirmLabel: "Take shift" };
    case "accept":
      if (requireApproval) return null;
      return {
        title: "Swap shifts?",
        message: `${commitment} instead.`,
        confirmLabel: "Swap shifts",
      };
    case "decline":
      return { ...refusal, title: "Decline this swap?", confirmLabel: "Decline" };
    case "reject":
      return { ...refusal, title: "Reject this request?", confirmLabel: "Reject" };
    case "cancel":
      return { ...refusal, title: "Cancel this request?", confirmLabel: "Cancel request" };
    case "approve":
    case "withdraw":
      return null;
  }
}

/** `request` is the result of `action`. */
export function formatActionResult({ completedAt }: SwapRequest, action: RequestAction): string {
  const messages: Record<RequestAction, string> = {
    offer: completedAt ? "The shift is yours" : "Offer sent for approval",
    accept: completedAt ? "Shifts swapped" : "Swap sent for approval",
    withdraw: "Offer withdrawn",
    decline: "Swap declined",
    approve: "Approved. The schedule is updated.",
    reject: "Request rejected",
    cancel: "Request cancelled",
  };
  return messages[action];
}
