import fc from "fast-check";
import { createHistory } from "../../../test/support/createHistory";
import { summarizeHistory } from "../progress/summarizeHistory";
import { mergeHistory } from "./mergeHistory";

const EMPTY_HISTORY = { attempts: [], sessions: [] };
const TRAIL_MIN = 120;

function getCurrentProgress(history) {
  const [progress] = summarizeHistory(history).progressByTrailId.values();
  return progress;
}

function addRestart(history) {
  const { attempt } = getCurrentProgress(history);
  const restart = { ...attempt, id: "restart", passNumber: attempt.passNumber + 1 };
  return { ...history, attempts: [...history.attempts, restart] };
}

function addSession(history, id, durationMin) {
  const [session] = createHistory([{ daysAgo: 0, plannedMin: durationMin }]).sessions;
  return { ...history, sessions: [...history.sessions, { ...session, id }] };
}

it("restores a history unchanged, even where the clock was set back", () => {
  const history = addRestart(createHistory([{ daysAgo: 1 }, { daysAgo: 5 }, { daysAgo: 3 }]));

  expect(mergeHistory(EMPTY_HISTORY, history)).toEqual(history);
});

it("interleaves sessions by start time", () => {
  const current = createHistory([{ daysAgo: 4 }, { daysAgo: 2 }], "a-");
  const imported = createHistory([{ daysAgo: 5 }, { daysAgo: 3 }, { daysAgo: 1 }], "b-");

  const days = mergeHistory(current, imported).sessions.map(({ localDate }) => localDate.slice(-2));

  expect(days).toEqual(["06", "07", "08", "09", "10"]);
});

it("keeps the phone's version of a session that both have", () => {
  const current = createHistory([{ intentionDone: true }]);

  expect(mergeHistory(current, createHistory([{ intentionDone: false }]))).toBe(current);
});

it("caps the imported credit when both phones continued one attempt", () => {
  const shared = createHistory([{ plannedMin: 60 }]);

  const merged = mergeHistory(addSession(shared, "local", 45), addSession(shared, "other", 45));

  expect(merged.sessions.map(session => [session.id, session.creditedDistanceSec / 60])).toEqual([
    ["sample-0", 60],
    ["local", 45],
    ["other", 15],
  ]);
});

it("caps a backup that credits its own attempt beyond the length", () => {
  const imported = addSession(createHistory([{ plannedMin: 90 }]), "extra", 90);

  expect(summarizeHistory(mergeHistory(EMPTY_HISTORY, imported)).distanceSec).toBe(TRAIL_MIN * 60);
});

describe("the current attempt of a trail that two phones walked", () => {
  it.each([
    ["the one further along", [{ plannedMin: 90, daysAgo: 9 }], [{ plannedMin: 15 }], 90],
    ["the unfinished one", [{ plannedMin: 15, daysAgo: 9 }], [{ plannedMin: TRAIL_MIN }], 15],
    ["the finished one", [{ plannedMin: TRAIL_MIN, daysAgo: 9 }], [{ abandonedAtMin: 1 }], 120],
    [
      "the one further along, whatever its pass number",
      [{ plannedMin: 90, daysAgo: 9 }],
      [{ plannedMin: TRAIL_MIN, daysAgo: 2 }, { plannedMin: 15 }],
      90,
    ],
  ])("is %s in both directions", (_name, leftHikes, rightHikes, expectedMin) => {
    const left = createHistory(leftHikes, "a-");
    const right = createHistory(rightHikes, "b-");

    expect(getCurrentProgress(mergeHistory(left, right)).distanceSec).toBe(expectedMin * 60);
    expect(getCurrentProgress(mergeHistory(right, left)).distanceSec).toBe(expectedMin * 60);
  });

  it("follows a restart in the backup", () => {
    const shared = createHistory([{}]);

    expect(getCurrentProgress(mergeHistory(shared, addRestart(shared))).attempt.id).toBe("restart");
  });

  it("ignores that restart if this phone has walked on since", () => {
    const shared = createHistory([{}]);

    const merged = mergeHistory(addSession(shared, "local", 25), addRestart(shared));

    expect(getCurrentProgress(merged).distanceSec).toBe(50 * 60);
  });

  it("keeps a restart on this phone against an older backup", () => {
    const shared = createHistory([{}]);

    const merged = mergeHistory(addRestart(shared), addSession(shared, "other", 25));

    expect(getCurrentProgress(merged).attempt.id).toBe("restart");
  });
});

describe("for any two histories", () => {
  const hikes = fc.array(
    fc.record({ plannedMin: fc.integer({ min: 5, max: 180 }), daysAgo: fc.nat(30) }),
    { maxLength: 6 },
  );
  // Separate session ids on shared attempt ids model two phones that diverged.
  const historyPair = fc.tuple(hikes, hikes, fc.boolean()).map(([left, right, sharesAttempts]) => {
    const imported = createHistory(right, sharesAttempts ? "" : "b-");
    const sessions = imported.sessions.map(session => ({ ...session, id: `b-${session.id}` }));
    return [createHistory(left), { ...imported, sessions }];
  });

  function assertMerge(check) {
    fc.assert(
      fc.property(historyPair, ([current, imported]) => {
        check(mergeHistory(current, imported), current, imported);
      }),
    );
  }

  it("is idempotent", () => {
    assertMerge((merged, _current, imported) =>
      expect(mergeHistory(merged, imported)).toBe(merged),
    );
  });

  it("keeps the sessions of the phone unchanged and in order", () => {
    assertMerge((merged, current) =>
      expect(merged.sessions.filter(({ id }) => !id.startsWith("b-"))).toEqual(current.sessions),
    );
  });

  it("credits no attempt beyond its length", () => {
    assertMerge(merged => {
      const { distanceSec, progressByAttemptId } = summarizeHistory(merged);
      const attemptDistancesSec = [...progressByAttemptId.values()].map(each => each.distanceSec);
      expect(distanceSec).toBe(attemptDistancesSec.reduce((sum, each) => sum + each, 0));
    });
  });
});
