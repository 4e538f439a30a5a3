export function useChatBadgeCount(): number {
  return 0;
}
