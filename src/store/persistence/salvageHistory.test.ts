import fc from "fast-check";
import { generateHistory } from "../../../test/fixtures/generateHistory";
import { START_MS } from "../../../test/support/testServices";
import { serializeBackup } from "../../domain/backup/backupFormat";
import { parseBackup } from "../../domain/backup/parseBackup";
import { summarizeHistory } from "../../domain/progress/summarizeHistory";
import { salvageHistory } from "./salvageHistory";
import { encodeSlice } from "./sliceCodec";

const HISTORY = generateHistory(40, START_MS);
const TEXT = encodeSlice("history", HISTORY);

function salvageWithoutAttempt(lostAttempt) {
  const attempts = HISTORY.attempts.filter(attempt => attempt !== lostAttempt);
  return salvageHistory(encodeSlice("history", { ...HISTORY, attempts }));
}

it("returns every record of intact text", () => {
  expect(salvageHistory(TEXT)).toEqual(HISTORY);
});

it("returns the sessions before a truncation", () => {
  expect(salvageHistory(TEXT.slice(0, -40)).sessions).toEqual(HISTORY.sessions.slice(0, -1));
});

it("drops only the session that has an invalid field", () => {
  const sessions = HISTORY.sessions.with(3, { ...HISTORY.sessions[3], plannedMin: -1 });

  expect(salvageHistory(encodeSlice("history", { ...HISTORY, sessions })).sessions).toEqual(
    HISTORY.sessions.toSpliced(3, 1),
  );
});

it("reads an intention that contains JSON syntax", () => {
  const sessions = [{ ...HISTORY.sessions[0], intention: 'Fix \\ "},{"id":1}] 🏔️ {' }];

  expect(salvageHistory(encodeSlice("history", { ...HISTORY, sessions })).sessions).toEqual(
    sessions,
  );
});

it("keeps the distance of a lost attempt on an unfinished trail", () => {
  const summary = summarizeHistory(salvageWithoutAttempt(HISTORY.attempts[0]));

  expect(summary.distanceSec).toBe(summarizeHistory(HISTORY).distanceSec);
  expect(summary.progressByAttemptId.get(HISTORY.attempts[0].id)).toMatchObject({
    attempt: { trail: { name: "Unknown trail" } },
    completedAt: null,
  });
});

it("rebuilds a lost attempt from another pass along its trail", () => {
  const history = generateHistory(200, START_MS);
  const secondPass = history.attempts.find(({ passNumber }) => passNumber === 2);
  const attempts = history.attempts.filter(attempt => attempt !== secondPass);

  expect(salvageHistory(encodeSlice("history", { ...history, attempts })).attempts).toContainEqual(
    secondPass,
  );
});

describe("with up to 20 characters overwritten anywhere", () => {
  const damagedText = fc
    .tuple(
      fc.nat(TEXT.length),
      fc.string({ unit: fc.constantFrom(...'"{}[],:\\\0a1'), maxLength: 20 }),
    )
    .map(([index, noise]) => TEXT.slice(0, index) + noise + TEXT.slice(index + noise.length));

  it("loses at most the two sessions that the damage touches", () => {
    const property = fc.property(damagedText, text => {
      expect(salvageHistory(text).sessions.length).toBeGreaterThanOrEqual(38);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it("returns a history whose backup can be imported", () => {
    const property = fc.property(damagedText, text => {
      expect(parseBackup(serializeBackup(salvageHistory(text), START_MS))).toHaveProperty("backup");
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
