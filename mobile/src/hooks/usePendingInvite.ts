/** Mounted once at the root, signed in or not, before navigation starts. */
export function usePendingInvite(): void {}
