import { reportReads } from "./readReport";

const SENT_AT = new Date(2020, 2, 3, 12).getTime();
const HOUR = 3_600_000;
const mine = { author: null, authorId: "me", sentAt: SENT_AT };
const anns = { author: "Ann", authorId: "ann", sentAt: SENT_AT };
const room = (kind, ...ids) => ({
  kind,
  members: ["me", ...ids].map((id) => ({ id, isMe: id === "me" })),
});
const reader = (name, hours) => ({
  id: name,
  name,
  readBy: hours === null ? null : SENT_AT + hours * HOUR,
});
const groupsFor = (...readers) =>
  reportReads(mine, room("group"), readers).groups.map(
    ({ heading, readers }) => [heading, ...readers.map(({ name }) => name)],
  );

test.each([
  ["received in a one-to-one", anns, room("direct", "ann"), /no other readers/],
  ["from a partner who has left", anns, room("direct"), /no other readers/],
  ["mine, with no partner there", mine, room("direct"), /^Nobody else is in/],
  ["mine, alone in a group", mine, room("group"), /^Nobody else is in/],
  ["mine, with latecomers", mine, room("group", "cy"), /^Everyone else.*after/],
  [
    "where only its sender remains",
    anns,
    room("group", "ann"),
    /^Apart.*nobody/,
  ],
  ["where even its sender has left", anns, room("group"), /^Nobody else is in/],
  [
    "received, with latecomers",
    anns,
    room("group", "ann", "cy"),
    /^Apart.*after/,
  ],
])("a message %s is never called unread", (_, message, where, reason) => {
  const { title, description } = reportReads(message, where, []);
  expect(title).not.toMatch(/not read/i);
  expect(description).toMatch(reason);
});

test("the count for a received message says that it leaves me out", () => {
  const readers = [reader("Cy", 1)];
  const group = room("group", "ann", "cy");
  expect(reportReads(anns, group, readers).title).toBe("Read by 1 of 1 other");
  expect(reportReads(mine, group, readers).title).toBe("Read by 1 of 1");
  expect(reportReads(mine, group, null).title).toBe("Read receipts are off");
});

test("a day is named once, and only if somebody read on a later one", () => {
  expect(groupsFor(reader("Bo", 2), reader("Cy", 1))).toEqual([
    [null, "Cy", "Bo"],
  ]);
  expect(
    groupsFor(
      reader("Al", null),
      reader("Bo", 25),
      reader("Cy", 1),
      reader("Dee", 24),
    ),
  ).toEqual([
    ["3 March 2020", "Cy"],
    ["4 March 2020", "Dee", "Bo"],
    ["Not read, or sends no receipts", "Al"],
  ]);
});
