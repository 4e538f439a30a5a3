import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorState } from "@/components/ui";
import { ConfirmationHost } from "@/components/ui/ConfirmationHost";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { ToastHost } from "@/components/ui/ToastHost";
import { useNotificationSync } from "@/hooks/useNotificationSync";
import { useOfflineSync } from "@/hooks/useOfflineSync";
import { usePendingInvite } from "@/hooks/usePendingInvite";
import { useRealtimeConnection } from "@/hooks/useRealtimeConnection";
import { useStartup } from "@/hooks/useStartup";
import { subscribeToForeground } from "@/lib/device/app-state";
import { monitorConnectivity } from "@/lib/offline/connectivity";
import { useUserSync } from "@/lib/queries/account";
import { queryClient } from "@/lib/queries/query-client";
import { refreshClockSettings } from "@/lib/state/clock-store";
import { useSessionStore } from "@/lib/state/session-store";
import { RootNavigator } from "@/navigation/RootNavigator";

/** The work that runs for as long as a user is signed in. */
function SessionEffects() {
  useUserSync();
  useOfflineSync();
  useRealtimeConnection();
  useNotificationSync();
  return null;
}

function AppContent() {
  const startup = useStartup();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  useEffect(() => monitorConnectivity(), []);
  useEffect(() => subscribeToForeground(refreshClockSettings), []);
  usePendingInvite();

  if (startup.error) return <ErrorState error={startup.error} onRetry={startup.retry} />;
  if (!startup.isReady) return null;
  return (
    <>
      {isSignedIn && <SessionEffects />}
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <ErrorState error={error} onRetry={resetErrorBoundary} />
        )}
      >
        <RootNavigator />
      </ErrorBoundary>
    </>
  );
}

export function App() {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <View className="flex-1 bg-canvas">
            <AppContent />
            <ConfirmationHost />
            <ToastHost />
          </View>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
