import { getNameKey } from "@rotapin/core/names/normalize";
import type { NameAlias, Term } from "@rotapin/core/schemas/import-memory";
import { ConflictError } from "../../errors";
import { getCodeKey } from "../../roster/interpret/lexicon";
import type { TeamTransaction } from "../../teams/transaction";
import { MAX_NAME_ALIASES, MAX_SHEET_TERMS } from "../limits";

function assertWithinLimit(count: number, maxCount: number, pluralNoun: string) {
  if (count <= maxCount) return;
  const message = `A team can remember ${maxCount} ${pluralNoun}. Forget some in Settings first.`;
  throw new ConflictError("MEMORY_FULL", message);
}

/** Replaces any earlier answers for the same names. */
export async function saveNameAliases(
  { db, team, now }: TeamTransaction,
  aliases: NameAlias[],
): Promise<void> {
  if (aliases.length === 0) return;
  const teamId = team.id;
  const data = aliases.map(({ printedName, memberId }) => ({
    teamId,
    key: getNameKey(printedName),
    printedName,
    userId: memberId,
    answeredAt: now,
  }));
  await db.nameAlias.deleteMany({ where: { teamId, key: { in: data.map(({ key }) => key) } } });
  await db.nameAlias.createMany({ data, skipDuplicates: true });
  assertWithinLimit(await db.nameAlias.count({ where: { teamId } }), MAX_NAME_ALIASES, "names");
}

export async function saveTerm({ db, team }: TeamTransaction, term: Term): Promise<void> {
  const teamId = team.id;
  const identity = { teamId, kind: term.kind, key: getCodeKey(term.text) };
  const times = term.kind === "word" ? { end: term.time } : term.times;
  const values = { text: term.text, start: null, end: null, ...times };
  await db.sheetTerm.upsert({
    where: { teamId_kind_key: identity },
    create: { ...identity, ...values },
    update: values,
  });
  assertWithinLimit(
    await db.sheetTerm.count({ where: { teamId } }),
    MAX_SHEET_TERMS,
    "codes and words",
  );
}
