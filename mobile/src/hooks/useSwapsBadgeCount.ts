export function useSwapsBadgeCount(): number {
  return 0;
}
