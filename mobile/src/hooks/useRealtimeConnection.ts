/** Mounted once while signed in, with or without a current team. */
export function useRealtimeConnection(): void {}
