import { listTabRequests } from "@/lib/swaps/lists";
import { ACTORS, buildRequest, NOW } from "../../support/request-records";

const closedAt = NOW.toISOString();
const requests = [
  buildRequest("cover", { id: "openCover" }),
  buildRequest("cover", { id: "offeredCover", status: "offered", takerId: "teammate" }),
  buildRequest("swap", { id: "openSwap", expiresAt: "2027-04-01T09:00:00.000Z" }),
  buildRequest("swap", { id: "declinedSwap", status: "rejected", closedAt, closedById: "target" }),
  buildRequest("cover", { id: "rejectedCover", status: "rejected", closedAt, closedById: "admin" }),
];

test.each([
  ["open", "teammate", ["openCover", "offeredCover"]],
  ["open", "target", ["openSwap", "openCover", "offeredCover"]],
  ["open", "admin", ["openCover", "offeredCover", "openSwap"]],
  ["mine", "teammate", ["offeredCover"]],
  ["mine", "target", ["openSwap", "declinedSwap"]],
  ["approval", "admin", ["offeredCover", "rejectedCover"]],
])("the %s tab shows the %s %j", (tab, actorName, expectedIds) => {
  const { unfinished, closed } = listTabRequests(requests, tab, ACTORS[actorName]);
  expect([...unfinished, ...closed].map(({ id }) => id)).toEqual(expectedIds);
});
