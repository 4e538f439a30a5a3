import { expect, test } from "vitest";
import { createShift, createTeam } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

async function offerCoverToAdmin(requireApproval) {
  const { team, admin, members } = await createTeam(server, {
    requireApproval,
    memberNames: ["Theo Brask"],
  });
  const shift = await createShift(admin, team);
  const request = await admin.post("/swaps", { type: "cover", shiftId: shift.id });
  await members[0].post(`/swaps/${request.id}/offer`);
  return { admin, shift, request };
}

test("history shows that an admin approved their own request", async () => {
  const { admin, shift, request } = await offerCoverToAdmin(true);
  await admin.post(`/swaps/${request.id}/approve`);
  expect(await admin.get(`/shifts/${shift.id}/changes`)).toMatchObject([
    { cause: "cover", actorId: admin.id, isApproval: true },
    { kind: "created", isApproval: false },
  ]);
});

test("history shows no approval where none was required", async () => {
  const { admin, shift } = await offerCoverToAdmin(false);
  const [change] = await admin.get(`/shifts/${shift.id}/changes`);
  expect(change).toMatchObject({ cause: "cover", isApproval: false });
});

test("an admin whose own request awaits approval is due a fallback message", async () => {
  const { admin } = await offerCoverToAdmin(true);
  expect(await server.db.alertFallback.count({ where: { userId: admin.id } })).toBe(1);
});
