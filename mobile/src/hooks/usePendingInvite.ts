import { addEventListener, getInitialURL } from "expo-linking";
import { useEffect } from "react";
import { getErrorMessage, isConnectionError } from "@/lib/api/errors";
import { joinTeam } from "@/lib/queries/teams";
import { parseInviteLink } from "@/lib/share/invite-link";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { createPersistedStore } from "@/lib/state/persisted-store";
import { getSession, useSessionStore } from "@/lib/state/session-store";
import { selectTeam } from "@/lib/state/team-store";
import { showToast } from "@/lib/state/toast-store";
import { openSchedule } from "@/navigation/actions";

// Stored, because the system may unload the app while the user fetches their sign-in code.
const useInviteStore = createPersistedStore<{ joinCode: string | null }>(
  { joinCode: null },
  { name: "rotapin.invite", version: 1 },
);

function storeInvite(url: string | null) {
  const joinCode = url && parseInviteLink(url);
  if (joinCode) useInviteStore.setState({ joinCode });
}

async function loadInvite() {
  const [initialUrl] = await Promise.all([getInitialURL(), useInviteStore.persist.rehydrate()]);
  storeInvite(initialUrl);
}

async function promptToJoin(joinCode: string, failure?: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: "Join this team?",
    message:
      failure ?? `You opened an invite with the code ${joinCode}. The team will see your name.`,
    confirmLabel: "Join team",
  });
  if (!isConfirmed) return;
  try {
    const team = await joinTeam(joinCode);
    selectTeam(team.id);
    openSchedule();
    showToast(`You're in ${team.name}`);
  } catch (error) {
    if (isConnectionError(error)) return promptToJoin(joinCode, getErrorMessage(error));
    showToast(getErrorMessage(error), "error");
  }
}

/** Holds the code of an opened invite link until the user has signed in and set their name. */
export function usePendingInvite(): void {
  const joinCode = useInviteStore((state) => state.joinCode);
  const canJoin = useSessionStore((state) => Boolean(state.session?.user.displayName));

  useEffect(() => {
    void loadInvite();
    const subscription = addEventListener("url", ({ url }) => storeInvite(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!joinCode || !canJoin) return;
    void promptToJoin(joinCode).then(() => {
      // If the session had expired, the invite waits for the next sign-in.
      if (getSession()) useInviteStore.setState({ joinCode: null });
    });
  }, [joinCode, canJoin]);
}
