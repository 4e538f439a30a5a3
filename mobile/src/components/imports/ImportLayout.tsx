import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";

/** The frame of every import step except the review. */
export function ImportLayout({ children }: { children: ReactNode }) {
  const team = useCurrentTeam();
  return (
    <Screen title="Import schedule" subtitle={team.name} backIcon="close">
      {team.role === "admin" ? (
        children
      ) : (
        <EmptyState
          icon={Lock}
          title="Only admins can import"
          message="Post the photo in the team chat, and an admin can import it from there."
        />
      )}
    </Screen>
  );
}
