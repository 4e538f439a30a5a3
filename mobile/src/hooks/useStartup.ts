import { useMutation } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { restoreAccount } from "@/lib/account";

void SplashScreen.preventAutoHideAsync();

/** Restores the stored account behind the splash screen. A failed read can be retried. */
export function useStartup() {
  const { mutate, isSuccess, error } = useMutation({
    mutationFn: restoreAccount,
    onSettled: () => SplashScreen.hide(),
    meta: { isErrorShownInline: true },
  });
  useEffect(() => mutate(), [mutate]);
  return { isReady: isSuccess, error, retry: () => mutate() };
}
