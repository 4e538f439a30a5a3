/** Mounted once while signed in, with or without a current team. */
export function useNotificationSync(): void {}
