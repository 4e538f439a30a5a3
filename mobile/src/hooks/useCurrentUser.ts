import type { User } from "@rotapin/core/schemas/users";
import { useSessionStore } from "@/lib/state/session-store";

export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) throw new Error("useCurrentUser was called without a session");
  return user;
}
