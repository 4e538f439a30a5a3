import type { NamedMember } from "@rotapin/core/names/match";
import type { ImportMemory, Term } from "@rotapin/core/schemas/import-memory";
import type { NameAlias, SheetTerm } from "../../../generated/prisma/client";
import type { DatabaseClient } from "../../database/client";
import { listActiveMembers } from "../../teams/members";

/** A team's active members and its remembered answers. */
export interface TeamMemory {
  members: (NamedMember & { joinedAt: string })[];
  aliases: NameAlias[];
  terms: ImportMemory["terms"];
}

function toTerm({ kind, text, start, end }: SheetTerm): Term {
  if (kind === "word" && end) return { kind, text, time: end };
  return { kind: "code", text, times: start && end ? { start, end } : null };
}

export async function loadTeamMemory(db: DatabaseClient, teamId: string): Promise<TeamMemory> {
  const members = await listActiveMembers(db, teamId);
  const aliases = await db.nameAlias.findMany({ where: { teamId }, orderBy: { key: "asc" } });
  const terms = await db.sheetTerm.findMany({ where: { teamId }, orderBy: { key: "asc" } });
  return {
    members: members.map(({ userId, displayName, joinedAt }) => ({
      id: userId,
      displayName,
      joinedAt,
    })),
    aliases,
    terms: terms.map((record) => ({ id: record.id, term: toTerm(record) })),
  };
}
