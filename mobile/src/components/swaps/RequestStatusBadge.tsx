import type { SwapRequest } from "@rotapin/core/schemas/swaps";
import { getRequestPhase } from "@rotapin/core/swaps/state-machine";
import Check from "lucide-react-native/icons/check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Clock from "lucide-react-native/icons/clock";
import { Badge } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { isDeclined, needsReply } from "@/lib/swaps/lists";

export function RequestStatusBadge({ request }: { request: SwapRequest }) {
  const actor = useCurrentActor();
  switch (getRequestPhase(request)) {
    case "open":
      if (request.type !== "swap") return <Badge tone="success" icon={CircleDot} label="Open" />;
      if (needsReply(request, actor))
        return <Badge tone="primary" icon={Clock} label="Your reply" />;
      return <Badge icon={Clock} label="Waiting" />;
    case "awaitingApproval":
      return <Badge tone="warning" label="Needs approval" />;
    case "completed":
      return (
        <Badge
          tone="success"
          icon={Check}
          label={request.status === "approved" ? "Approved" : "Done"}
        />
      );
    case "rejected":
      return <Badge tone="danger" label={isDeclined(request) ? "Declined" : "Rejected"} />;
    case "cancelled":
      return <Badge label="Cancelled" />;
    case "expired":
      return <Badge label="Expired" />;
  }
}
