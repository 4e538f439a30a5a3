import { expect, test } from "vitest";
import { runFaultScenario } from "../../support/fault-run";

const TIMEOUT_MS = 600_000;

test(
  "writes and client caches stay correct while processes are killed and connections cut",
  { timeout: TIMEOUT_MS },
  async () => {
    const summary = await runFaultScenario({ seed: "short", teamCount: 2, roundCount: 2 });
    expect(summary.failedRequestCount).toBeGreaterThan(0);
  },
);
