import { serverConfigSchema, userSchema } from "@rotapin/core/schemas/users";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { updateSessionUser } from "@/lib/state/session-store";
import { queryClient } from "./query-client";

const USER_KEY = ["user"];

export function useServerConfig() {
  return useQuery({
    queryKey: ["serverConfig"],
    queryFn: () => api.get("/config", serverConfigSchema),
    meta: { isPersisted: true },
  });
}

/** Keeps the session's user record current, since another device may change it. */
export function useUserSync(): void {
  useQuery({
    queryKey: USER_KEY,
    queryFn: async ({ signal }) => {
      const user = await api.get("/me", userSchema, { signal });
      await updateSessionUser(user);
      return user;
    },
  });
}

export async function updateDisplayName(displayName: string): Promise<void> {
  const user = await api.patch("/me", userSchema, { displayName });
  // A response in flight may hold the previous name.
  await queryClient.cancelQueries({ queryKey: USER_KEY });
  await updateSessionUser(user);
  // Member lists, shifts and history all embed the name.
  void queryClient.invalidateQueries();
}
