import { useRequests } from "@/lib/queries/swaps";
import { needsApproval, needsReply } from "@/lib/swaps/lists";
import { useCurrentActor } from "./useCurrentActor";

/** The number of requests that wait for the user's reply or approval. */
export function useSwapsBadgeCount(): number {
  const actor = useCurrentActor();
  const { data: requests = [] } = useRequests();
  return requests.filter((request) => needsReply(request, actor) || needsApproval(request, actor))
    .length;
}
