import assert from "node:assert/strict";
import { setMaxListeners } from "node:events";
import { Random } from "../../../bench/rosters/generator/random";
import { createTeam } from "../factories";
import { importFile } from "../imports";
import { getTeamChannel } from "../socket-client";
import { assertCacheMatchesServer } from "./cached-reads";
import { Cluster } from "./cluster";
import { assertDatabaseInvariants, assertImportsSettled } from "./invariants";
import { generateCsv } from "./operations";
import { retryUntilSuccess } from "./polling";
import { SimulatedClient } from "./simulated-client";
import { Workload } from "./workload";

const MEMBER_NAMES = ["Jonas Welde", "Priya Nandal", "Sana Kade", "Theo Brask", "Lena Moreau"];
const CUTS_PER_ROUND = 4;
const WRITES_BETWEEN_FAULTS = [10, 30];

/** Every second team requires approval. */
async function createWorkers({ cluster, seed, teamCount, signal }) {
  const workers = [];
  for (let teamIndex = 0; teamIndex < teamCount; teamIndex++) {
    const settings = { memberNames: MEMBER_NAMES, requireApproval: teamIndex % 2 === 1 };
    const { team, admin, members } = await createTeam(cluster.servers[0], settings);
    const channel = await getTeamChannel(admin, team);
    // Readers have a low priority, so on a busy machine later uploads may all time out.
    await importFile(admin, team, generateCsv(team, members, new Random(`${seed} import`)));
    for (const user of [admin, ...members]) {
      const random = new Random(`${seed} routing ${workers.length}`);
      const client = new SimulatedClient({ cluster, user, team, channel, random, signal });
      workers.push({ client, random: new Random(`${seed} operations ${workers.length}`) });
    }
  }
  return workers;
}

/** Injects one process kill and `CUTS_PER_ROUND` connection cuts, in random order. */
async function injectFaults(cluster, workload, random) {
  const killIndex = random.nextInteger(0, CUTS_PER_ROUND);
  for (let faultIndex = 0; faultIndex <= CUTS_PER_ROUND; faultIndex++) {
    await workload.waitForWrites(random.nextInteger(...WRITES_BETWEEN_FAULTS));
    await (faultIndex === killIndex ? cluster.killProcess() : cluster.cutConnections());
  }
  await workload.waitForEveryOperation();
}

/**
 * Runs teams of six clients against two server processes under faults, and checks the database and
 * every client's cache after each round. Throws on the first violation. `seed` fixes each client's
 * random stream and the order of faults; how the processes interleave varies between runs.
 */
export async function runFaultScenario({ seed, teamCount, roundCount }) {
  const cluster = new Cluster();
  const abortController = new AbortController();
  const { signal } = abortController;
  setMaxListeners(Infinity, signal);
  let clients = [];
  try {
    await cluster.start();
    const workload = new Workload(
      await createWorkers({ cluster, seed, teamCount, signal }),
      signal,
    );
    clients = workload.workers.map(({ client }) => client);
    for (const client of clients) client.start();

    const random = new Random(`${seed} faults`);
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
      await workload.runDuring(() => injectFaults(cluster, workload, random));
      assert.deepEqual(cluster.listInternalErrors(), []);
      await assertDatabaseInvariants(cluster, workload.acknowledgedWrites);
      for (const client of clients) await retryUntilSuccess(() => assertCacheMatchesServer(client));
    }

    for (const client of clients) client.stop();
    await retryUntilSuccess(() => assertImportsSettled(cluster));
    await cluster.assertCleanShutdown();
    return {
      clientCount: clients.length,
      killCount: roundCount,
      cutCount: roundCount * CUTS_PER_ROUND,
      failedRequestCount: clients.reduce((sum, client) => sum + client.failedRequestCount, 0),
      acknowledgedWrites: workload.acknowledgedWrites,
    };
  } finally {
    abortController.abort();
    for (const client of clients) client.stop();
    await cluster.stop();
  }
}
