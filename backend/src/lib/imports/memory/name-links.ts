import { getNameKey } from "@rotapin/core/names/normalize";
import type { UnlinkedName } from "@rotapin/core/schemas/import-memory";
import type { UserContext } from "../../../context";
import { groupBy } from "@rotapin/core/collections";
import { writeShifts } from "../../shifts/write";
import type { MemberTransaction } from "../../teams/transaction";
import { resolveNames } from "./name-matching";
import type { TeamMemory } from "./queries";

export async function listUnlinkedNames(
  { db, clock }: UserContext,
  teamId: string,
  memory: TeamMemory,
): Promise<UnlinkedName[]> {
  const groups = await db.shift.groupBy({
    by: "printedName",
    where: { teamId, deletedAt: null, printedName: { not: null }, end: { gt: clock.now() } },
    orderBy: { printedName: "asc" },
    _count: true,
  });
  const people = groups.map((group) => ({ rawName: group.printedName ?? "", count: group._count }));
  const spellingsByKey = groupBy(people, ({ rawName }) => getNameKey(rawName));
  return [...resolveNames(people, memory)].map(([key, { rawName, memberId }]) => ({
    printedName: rawName,
    shiftCount: (spellingsByKey.get(key) ?? []).reduce((sum, { count }) => sum + count, 0),
    suggestedMemberId: memberId,
  }));
}

/** Assigns to a member every unassigned shift that carries any spelling of `printedName`. */
export async function linkPrintedName(
  transaction: MemberTransaction,
  printedName: string,
  assigneeId: string,
): Promise<void> {
  const key = getNameKey(printedName);
  const shifts = await transaction.db.shift.findMany({
    where: { teamId: transaction.team.id, deletedAt: null, printedName: { not: null } },
    select: { id: true, version: true, printedName: true },
  });
  await writeShifts(
    transaction,
    shifts
      .filter((shift) => getNameKey(shift.printedName ?? "") === key)
      .map(({ id, version }) => ({ type: "update", id, version, state: { assigneeId } })),
    "nameLink",
  );
}
