import { createSession } from "../../../test/support/createSession";
import { getRecentIntentions } from "./recentIntentions";

it("lists each intention once, newest first", () => {
  const sessions = ["Read", "Write", "read"].map(intention => createSession({ intention }));

  expect(getRecentIntentions(sessions)).toEqual(["read", "Write"]);
});

it("omits an intention whose latest session is marked as finished", () => {
  const sessions = [
    createSession({ intention: "Taxes" }),
    createSession({ intention: "Taxes", intentionDone: true }),
  ];

  expect(getRecentIntentions(sessions)).toEqual([]);
});
