import { randomInt } from "node:crypto";
import { JOIN_CODE_LENGTH } from "@rotapin/core/limits";
import type { DatabaseClient } from "../database/client";
import { emitEvent } from "../events/emit";
import type { TeamTransaction } from "./transaction";

// Omits 0, O, 1, I and L, and one of each pair 2/Z, 5/S, 8/B and U/V.
const JOIN_CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY";

export async function generateJoinCode(db: DatabaseClient): Promise<string> {
  while (true) {
    const joinCode = Array.from({ length: JOIN_CODE_LENGTH }, () =>
      JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length)),
    ).join("");
    if ((await db.team.count({ where: { joinCode } })) === 0) return joinCode;
  }
}

export async function replaceJoinCode(transaction: TeamTransaction): Promise<void> {
  const { db, team } = transaction;
  await db.team.update({ where: { id: team.id }, data: { joinCode: await generateJoinCode(db) } });
  emitEvent(transaction, { type: "team.changed" });
}
