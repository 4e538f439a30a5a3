import type { RequestAction, SwapRequest } from "@rotapin/core/schemas/swaps";
import { listAllowedActions } from "@rotapin/core/swaps/state-machine";
import { useRequestAction } from "@/lib/queries/swaps";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { showToast } from "@/lib/state/toast-store";
import { formatActionResult, getActionConfirmation } from "@/lib/swaps/action-wording";
import { useCurrentActor } from "./useCurrentActor";
import { useCurrentTeam } from "./useCurrentTeam";
import { useNow } from "./useNow";
import { useTimeDisplay } from "./useTimeDisplay";

export interface RequestControls {
  /** What the user may do, with refusals first. */
  actions: RequestAction[];
  pendingAction: RequestAction | null;
  performAction: (action: RequestAction) => Promise<void>;
}

export function useRequestControls(request: SwapRequest): RequestControls {
  const { requireApproval } = useCurrentTeam();
  const display = useTimeDisplay();
  const allowedActions = listAllowedActions(request, useCurrentActor(), useNow());
  const { mutate, isPending, variables } = useRequestAction((result, action) =>
    showToast(formatActionResult(result, action)),
  );
  // For an admin who can cancel or decline, rejecting would have the same effect.
  const isRejectRedundant = allowedActions.includes("cancel") || allowedActions.includes("decline");

  return {
    actions: allowedActions.filter((action) => action !== "reject" || !isRejectRedundant),
    // FlashList recycles components, so the pending mutation may belong to another request.
    pendingAction: isPending && variables.request.id === request.id ? variables.action : null,
    async performAction(action) {
      const confirmation = getActionConfirmation(request, action, { requireApproval, display });
      if (!confirmation || (await requestConfirmation(confirmation))) mutate({ request, action });
    },
  };
}
