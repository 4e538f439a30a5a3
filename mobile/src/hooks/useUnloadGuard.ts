import { useEffect } from "react";
import { Platform } from "react-native";

/** Makes a browser ask before it reloads or closes the page while `hasUnsavedChanges` is true. */
export function useUnloadGuard(hasUnsavedChanges: boolean): void {
  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) return;
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [hasUnsavedChanges]);
}
