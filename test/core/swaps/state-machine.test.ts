import { REQUEST_ACTIONS, REQUEST_TYPES } from "@rotapin/core/schemas/swaps";
import {
  applyAction,
  applyExpiry,
  getActionDenial,
  getRequestPhase,
  listAllowedActions,
} from "@rotapin/core/swaps/state-machine";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { ACTORS, buildRequest, NOW } from "../../support/request-records";

const actors = Object.values(ACTORS);
const OFFERED = { status: "offered", takerId: "teammate" };
const ACCEPTED = { status: "accepted" };

test.each([
  ["cover", {}, "requester", ["cancel"]],
  ["cover", {}, "teammate", ["offer"]],
  ["cover", {}, "admin", ["reject", "offer"]],
  ["cover", OFFERED, "requester", ["cancel"]],
  ["cover", OFFERED, "teammate", ["withdraw"]],
  ["cover", OFFERED, "target", []],
  ["cover", OFFERED, "admin", ["reject", "approve"]],
  ["swap", {}, "target", ["decline", "accept"]],
  ["swap", {}, "teammate", []],
  ["swap", {}, "admin", ["reject"]],
  ["swap", ACCEPTED, "target", ["decline"]],
  ["swap", ACCEPTED, "admin", ["reject", "approve"]],
  ["openShift", {}, "teammate", ["offer"]],
  ["openShift", {}, "admin", ["cancel", "reject", "offer"]],
])("%s %j: %s may %j", (type, state, actorName, expectedActions) => {
  expect(listAllowedActions(buildRequest(type, state), ACTORS[actorName], NOW)).toEqual(
    expectedActions,
  );
});

test.each([
  ["offer", "requester", "wrongActor"],
  ["offer", "target", "wrongState"],
  ["withdraw", "target", "wrongActor"],
  ["cancel", "admin", "wrongActor"],
])("%s by %s on an offered cover is denied as %s", (action, actorName, expectedDenial) => {
  const request = buildRequest("cover", OFFERED);
  expect(getActionDenial(request, action, ACTORS[actorName], NOW)).toBe(expectedDenial);
});

describe("over any sequence of attempted actions", () => {
  const attemptArbitrary = fc.record({
    action: fc.constantFrom(...REQUEST_ACTIONS),
    actor: fc.constantFrom(...actors),
    requireApproval: fc.boolean(),
  });

  /** Calls `assertTransition` for every attempt that the state machine allows. */
  function checkTransitions(assertTransition) {
    const property = fc.property(
      fc.constantFrom(...REQUEST_TYPES),
      fc.array(attemptArbitrary, { minLength: 40, maxLength: 60 }),
      (type, attempts) => {
        let before = buildRequest(type);
        for (const { action, actor, requireApproval } of attempts) {
          if (getActionDenial(before, action, actor, NOW)) continue;
          const after = applyAction(before, action, { ...actor, now: NOW, requireApproval });
          assertTransition({ before, after, action, actor, requireApproval });
          before = after;
        }
      },
    );
    fc.assert(property, { seed: 4, numRuns: 500 });
  }

  const listAllActions = (request, now) =>
    actors.flatMap((actor) => listAllowedActions(request, actor, now));

  test("closedAt is null exactly while someone can act", () => {
    checkTransitions(({ after }) => {
      expect(listAllActions(after, NOW).length > 0).toBe(after.closedAt === null);
    });
  });

  test("completedAt is set exactly in the completed phase", () => {
    checkTransitions(({ after }) => {
      expect(after.completedAt !== null).toBe(getRequestPhase(after) === "completed");
    });
  });

  test("only an admin completes a request that needs approval", () => {
    checkTransitions(({ before, after, actor, requireApproval }) => {
      if (!after.completedAt || (before.status === "open" && !requireApproval)) return;
      expect([after.status, actor.role, after.closedById]).toEqual(["approved", "admin", "admin"]);
    });
  });

  test("only the person who would get the shift can agree to it", () => {
    checkTransitions(({ before, after, actor }) => {
      if (before.status !== "open" || ["rejected", "cancelled"].includes(after.status)) return;
      expect(after.targetUserId ?? after.takerId).toBe(actor.userId);
    });
  });

  test("only its taker removes an offer", () => {
    checkTransitions(({ before, after, actor }) => {
      if (!before.takerId || before.takerId === after.takerId) return;
      expect([actor.userId, after.takerId]).toEqual([before.takerId, null]);
    });
  });

  test("nobody can act from expiresAt onwards", () => {
    checkTransitions(({ after }) => {
      expect(listAllActions(after, new Date(after.expiresAt))).toEqual([]);
    });
  });

  test("expiry changes only unfinished requests", () => {
    checkTransitions(({ after }) => {
      const { status } = applyExpiry(after, new Date(after.expiresAt));
      expect(status).toBe(after.closedAt ? after.status : "expired");
    });
  });
});
