import { joinTeamSchema } from "@rotapin/core/schemas/teams";

export function buildInviteLink(publicUrl: string, joinCode: string): string {
  return `${publicUrl}/join/${joinCode}`;
}

/** Returns the join code of a web or `rotapin://` invite link, or null for any other URL. */
export function parseInviteLink(url: string): string | null {
  const code = /\/join\/(\w+)\/?(?:[?#]|$)/.exec(url)?.[1];
  return joinTeamSchema.safeParse({ code }).data?.code ?? null;
}
