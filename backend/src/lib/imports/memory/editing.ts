import type { ImportMemory, NameAlias, Term } from "@rotapin/core/schemas/import-memory";
import type { UserContext } from "../../../context";
import { requireAdmin } from "../../teams/access";
import { getActiveMember } from "../../teams/members";
import { runAdminTransaction, type MemberTransaction } from "../../teams/transaction";
import { emitImportsChanged } from "../access";
import { linkPrintedName, listUnlinkedNames } from "./name-links";
import { loadTeamMemory } from "./queries";
import { saveNameAliases, saveTerm } from "./store";

export async function getImportMemory(context: UserContext, teamId: string): Promise<ImportMemory> {
  await requireAdmin(context, teamId);
  const memory = await loadTeamMemory(context.db, teamId);
  return {
    aliases: memory.aliases.map(({ id, printedName, userId }) => ({
      id,
      printedName,
      memberId: userId,
    })),
    terms: memory.terms,
    unlinkedNames: await listUnlinkedNames(context, teamId, memory),
  };
}

async function updateMemory(
  context: UserContext,
  teamId: string,
  update: (transaction: MemberTransaction) => Promise<unknown>,
): Promise<ImportMemory> {
  await runAdminTransaction(context, teamId, async (transaction) => {
    await update(transaction);
    await emitImportsChanged(transaction);
  });
  return getImportMemory(context, teamId);
}

/** Remembers the answer for a printed name, and gives that name's unassigned shifts to the member. */
export function setNameAlias(context: UserContext, teamId: string, alias: NameAlias) {
  return updateMemory(context, teamId, async (transaction) => {
    if (alias.memberId) {
      await getActiveMember(transaction, alias.memberId);
      await linkPrintedName(transaction, alias.printedName, alias.memberId);
    }
    await saveNameAliases(transaction, [alias]);
  });
}

export function setTerm(context: UserContext, teamId: string, term: Term) {
  return updateMemory(context, teamId, (transaction) => saveTerm(transaction, term));
}

/** Deletes the name alias or the term whose id is `id`. */
export function deleteMemoryEntry(context: UserContext, teamId: string, id: string) {
  return updateMemory(context, teamId, async ({ db }) => {
    await db.nameAlias.deleteMany({ where: { teamId, id } });
    await db.sheetTerm.deleteMany({ where: { teamId, id } });
  });
}
