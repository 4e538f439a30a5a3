import AsyncStorage from "@react-native-async-storage/async-storage";
import { userSchema, type Session, type User } from "@rotapin/core/schemas/users";
import * as z from "zod";
import { create } from "zustand";
import { getServices } from "@/lib/services";
import { parseStoredJson } from "@/lib/stored-json";

const USER_KEY = "rotapin.user";
const USER_FORMAT_VERSION = 1;
const storedUserSchema = z.object({ version: z.literal(USER_FORMAT_VERSION), user: userSchema });

type SignOutCleanup = () => unknown;
const signOutCleanups = new Set<SignOutCleanup>();

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

/** Runs `cleanup` whenever the session ends, by sign-out or by a 401. */
export function registerSignOutCleanup(cleanup: SignOutCleanup): void {
  signOutCleanups.add(cleanup);
}

function storeUser(user: User): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify({ version: USER_FORMAT_VERSION, user }));
}

/** Loads the stored session without using the network. Rejects if storage cannot be read. */
export async function restoreSession(): Promise<Session | null> {
  const { tokenStore } = getServices();
  const user = parseStoredJson(await AsyncStorage.getItem(USER_KEY), storedUserSchema)?.user;
  if (!user) {
    // The iOS keychain outlives a reinstall, so a token without a user is from an earlier install.
    await tokenStore.clearToken();
    return null;
  }
  const token = await tokenStore.getToken();
  const session = token ? { token, user } : null;
  useSessionStore.setState({ session });
  return session;
}

export async function startSession(session: Session): Promise<void> {
  await getServices().tokenStore.setToken(session.token);
  await storeUser(session.user);
  useSessionStore.setState({ session });
}

export async function updateSessionUser(user: User): Promise<void> {
  const session = getSession();
  if (session?.user.id !== user.id) return;
  useSessionStore.setState({ session: { ...session, user } });
  await storeUser(user);
}

/** Forgets the credentials and runs the registered cleanups. Queued shift edits are kept. */
export async function endSession(): Promise<void> {
  const cleanups = [
    () => getServices().tokenStore.clearToken(),
    () => AsyncStorage.removeItem(USER_KEY),
    ...signOutCleanups,
  ];
  useSessionStore.setState({ session: null });
  await Promise.allSettled(cleanups.map(async (cleanup) => cleanup()));
}
