import type { RequestType } from "@rotapin/core/schemas/swaps";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Hand from "lucide-react-native/icons/hand";
import UserPlus from "lucide-react-native/icons/user-plus";

interface RequestTypeOption {
  label: string;
  description: string;
  icon: LucideIcon;
}

export const REQUEST_TYPE_OPTIONS: Record<RequestType, RequestTypeOption> = {
  swap: {
    label: "Request swap",
    description: "Trade it for a teammate's shift",
    icon: ArrowLeftRight,
  },
  cover: {
    label: "Request cover",
    description: "Ask the team to take all or part of it",
    icon: Hand,
  },
  openShift: {
    label: "Offer as open shift",
    description: "Anyone on the team can take it",
    icon: UserPlus,
  },
};
