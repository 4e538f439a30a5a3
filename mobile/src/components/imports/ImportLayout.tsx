import type { ReactNode } from "react";
import { NotAllowedState, Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";

/** The frame of every import step except the review. */
export function ImportLayout({ children }: { children: ReactNode }) {
  const team = useCurrentTeam();
  return (
    <Screen title="Import schedule" subtitle={team.name} backIcon="close">
      {team.role === "admin" ? (
        children
      ) : (
        <NotAllowedState message="Only admins can import. Post the photo in team chat, and an admin can import it from there." />
      )}
    </Screen>
  );
}
