import fc from "fast-check";
import { createHistory } from "../../../test/support/createHistory";
import { historySchema } from "../../types/history";
import { MAX_BACKUP_BYTES, serializeBackup } from "./backupFormat";
import { mergeHistory } from "./mergeHistory";
import { parseBackup } from "./parseBackup";

const EXPORTED_AT = "2027-01-11T10:00:00.000Z";
const history = createHistory([
  { daysAgo: 2, intention: "Réviser 📚" },
  { daysAgo: 1, abandonedAtMin: 9 },
]);
const text = serializeBackup(history, Date.parse(EXPORTED_AT));
const expectedResult = { backup: { exportedAt: EXPORTED_AT, history } };

function parseEdited(edit) {
  const backup = JSON.parse(text);
  edit(backup);
  return parseBackup(JSON.stringify(backup));
}

it("leaves fields of the store out of the file", () => {
  const backup = JSON.parse(serializeBackup({ ...history, _persist: { version: 1 } }, 0));

  expect(Object.keys(backup)).toEqual(["format", "version", "exportedAt", "attempts", "sessions"]);
});

it.each([
  ["as written", text],
  ["with a byte order mark", `\uFEFF${text}`],
  ["with CRLF", text.replaceAll("\n", "\r\n")],
  ["with tabs", JSON.stringify(JSON.parse(text), null, "\t")],
  ["on one line", JSON.stringify(JSON.parse(text))],
  ["at the size limit", text.padEnd(MAX_BACKUP_BYTES)],
])("reads a backup %s", (_name, variant) => {
  expect(parseBackup(variant)).toEqual(expectedResult);
});

it("drops unknown fields", () => {
  const result = parseEdited(backup => {
    backup.entitlement = { active: true };
    backup.sessions[0].note = "unknown";
  });

  expect(result).toEqual(expectedResult);
});

it("accepts an intention of 80 emoji", () => {
  const result = parseEdited(backup => (backup.sessions[0].intention = "👩‍👩‍👧".repeat(80)));

  expect(result).toHaveProperty("backup");
});

it("reports every proper prefix as truncated", () => {
  const reasons = Array.from(
    { length: text.trimEnd().length - 1 },
    (_, index) => parseBackup(text.slice(0, index + 1)).failure?.reason,
  );

  expect(new Set(reasons)).toEqual(new Set(["truncated"]));
});

it.each([
  ["whitespace", " \n", "empty"],
  ["CSV", "Date,Miles\r\n2027-01-11,1", "foreign"],
  ["other JSON", '{"version":1,"sessions":[]}', "foreign"],
  ["null", "null", "foreign"],
  ["a later version", '{"format":"focus-timer-trails-backup","version":2}', "newerVersion"],
  ["a missing comma", text.replace('"version": 1,', '"version": 1'), "damaged"],
  ["a trailing comma", text.replace(/\]\s*\}\s*$/, "],}"), "damaged"],
  ["a text over the size limit", text.padEnd(MAX_BACKUP_BYTES + 1), "tooLarge"],
])("refuses %s", (_name, input, reason) => {
  expect(parseBackup(input).failure.reason).toBe(reason);
});

it.each([
  ["“version” is missing or invalid", backup => (backup.version = "1")],
  ["“sessions” is missing or invalid", backup => delete backup.sessions],
  ["hike 2 is invalid", ({ sessions }) => (sessions[1] = null)],
  ["“plannedMin” of hike 2 is missing or invalid", ({ sessions }) => (sessions[1].plannedMin = 0)],
  ["hike 1 has not ended", ({ sessions }) => (sessions[0].state = "running")],
  ["hike 2 has not ended", ({ sessions }) => (sessions[1].endedAt = null)],
  ["hike 3 is listed twice", ({ sessions }) => sessions.push(sessions[0])],
  ["trail 2 is listed twice", ({ attempts }) => attempts.push(attempts[0])],
  ["hike 1 is on a trail that the file doesn’t list", ({ attempts }) => attempts.pop()],
  ["hike 2 is on a trail that the file doesn’t list", ({ sessions }) => (sessions[1].trailId = "")],
  ["hike 1 has more minutes than were planned", ({ sessions }) => (sessions[0].focusedSec += 1)],
  [
    "hike 1 has more miles than its minutes can earn",
    ({ sessions }) => (sessions[0].creditedDistanceSec += 1),
  ],
  ["hike 2 ended early but has miles", ({ sessions }) => (sessions[1].creditedDistanceSec = 1)],
  [
    "hike 1 has an intention of over 80 characters",
    ({ sessions }) => (sessions[0].intention = "x".repeat(81)),
  ],
  ["trail 1 has an impossible length", ({ attempts }) => (attempts[0].trail.lengthMiles = 1e308)],
  [
    "trail 1 has an impossible number of restarts",
    ({ attempts }) => (attempts[0].passNumber = Number.MAX_SAFE_INTEGER),
  ],
  ["trail 1 has an unreadable route", ({ attempts }) => (attempts[0].trail.encodedRoute = "1 2")],
])("refuses a backup in which %s", (detail, edit) => {
  expect(parseEdited(edit)).toEqual({ failure: { reason: "damaged", detail } });
});

describe("on generated input of up to 10 kB", () => {
  function expectRefusedOrStorable(result) {
    if (result.failure) return expect(result.failure.reason).toEqual(expect.any(String));
    const merged = mergeHistory(createHistory([{}], "local-"), result.backup.history);
    expect(historySchema.safeParse(merged).success).toBe(true);
  }

  it("refuses any text or JSON", () => {
    const input = fc.oneof(
      fc.string({ unit: "binary", maxLength: 2000 }),
      fc.json({ maxDepth: 3 }),
    );

    fc.assert(fc.property(input, value => "failure" in parseBackup(value)));
  });

  it("never throws when a range of characters is replaced", () => {
    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(20), fc.string(), (index, length, insertion) => {
        const input = text.slice(0, index) + insertion + text.slice(index + length);
        expectRefusedOrStorable(parseBackup(input));
      }),
      { numRuns: 500 },
    );
  });

  it("never throws when a field is replaced", () => {
    const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.maxSafeInteger());

    fc.assert(
      fc.property(fc.nat(3), fc.nat(), value, (recordIndex, keyIndex, fieldValue) => {
        const result = parseEdited(backup => {
          const [attempt] = backup.attempts;
          const record = [backup, attempt, attempt.trail, backup.sessions[0]][recordIndex];
          const keys = Object.keys(record);
          record[keys[keyIndex % keys.length]] = fieldValue;
        });
        expectRefusedOrStorable(result);
      }),
      { numRuns: 500 },
    );
  });
});
