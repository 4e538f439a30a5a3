import { buildMessageRows } from "@/lib/chat/message-rows";
import { buildMessage } from "../support/memory-chat";
import { USER } from "../support/records";

const buildMessageAt = (time, fields?) =>
  buildMessage({ createdAt: `2027-03-08T${time}:00.000Z`, ...fields });

test("a day starts at midnight in the team's time zone", () => {
  const messages = ["04:58", "04:59", "05:00"].map((time) => buildMessageAt(time));
  const rows = buildMessageRows(messages, [], "America/New_York");
  expect(rows.map((row) => row.separatorDate)).toEqual(["2027-03-07", null, "2027-03-08"]);
});

test("a group ends with a pause of over five minutes or another author", () => {
  const messages = [
    buildMessageAt("09:00"),
    buildMessageAt("09:05"),
    buildMessageAt("09:11"),
    buildMessageAt("09:11", { authorId: USER.id }),
  ];
  const rows = buildMessageRows(messages, [], "UTC");
  expect(rows.map((row) => row.isGroupStart)).toEqual([true, false, true, true]);
});

test("an outgoing message that is already stored appears once", () => {
  const message = buildMessage();
  expect(buildMessageRows([message], [{ id: message.id }], "UTC")).toMatchObject([
    { kind: "stored" },
  ]);
});
