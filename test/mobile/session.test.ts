import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { create as createHttpClient } from "axios";
import { api, ignoredDataSchema } from "@/lib/api/client";
import { getSession, restoreSession, startSession } from "@/lib/state/session-store";
import { SESSION } from "./support/records";
import { configureTestServices } from "./support/services";

test("a token that outlived a reinstall is deleted", async () => {
  const { tokenStore } = configureTestServices();
  await startSession(SESSION);
  await AsyncStorage.clear();

  expect(await restoreSession()).toBeNull();
  expect(await tokenStore.getToken()).toBeNull();
});

test("a failed keychain read does not sign the user out", async () => {
  const { tokenStore } = configureTestServices();
  await startSession(SESSION);
  jest.spyOn(tokenStore, "getToken").mockRejectedValueOnce(new Error("Keychain is locked"));

  await expect(restoreSession()).rejects.toThrow("Keychain is locked");
  expect(await restoreSession()).toEqual(SESSION);
});

test("a late 401 for an earlier token leaves the new session alone", async () => {
  const adapter = async () => {
    await startSession({ ...SESSION, token: "new-token" });
    return { status: 401, data: { error: { code: "UNAUTHORIZED", message: "Please sign in" } } };
  };
  configureTestServices({ httpClient: createHttpClient({ adapter }) });
  await startSession(SESSION);

  await expect(api.get("/me", ignoredDataSchema)).rejects.toMatchObject({ status: 401 });

  expect(getSession().token).toBe("new-token");
});

test.each([200, 401, 403, 502])(
  "a proxy's HTML page with status %i counts as offline",
  async (status) => {
    const adapter = async () => ({ status, data: "<html>Sign in to this network</html>" });
    configureTestServices({ httpClient: createHttpClient({ adapter }) });
    await startSession(SESSION);
    onlineManager.setOnline(true);

    await expect(api.get("/me", ignoredDataSchema)).rejects.toMatchObject({ status: null });

    expect(onlineManager.isOnline()).toBe(false);
    expect(getSession()).toEqual(SESSION);
  },
);
