import { listHistoryItems } from "./historyItems";

function createSessions(...localDates) {
  return localDates.map((localDate, index) => ({ id: `session-${index}`, localDate }));
}

const getKeys = items => items.map(item => item.key);

it("lists each day once, newest first, although travel put the dates out of order", () => {
  const sessions = createSessions("2027-01-12", "2027-01-11", "2027-01-12");

  expect(getKeys(listHistoryItems(sessions, 10))).toEqual([
    "2027-01-12",
    "session-2",
    "session-0",
    "2027-01-11",
    "session-1",
  ]);
});

it("marks the first and last row of a day", () => {
  const [, ...rows] = listHistoryItems(createSessions("2027-01-11", "2027-01-11"), 10);

  expect(rows).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
  ]);
});

it("lists only the latest sessionCount sessions", () => {
  const sessions = createSessions("2027-01-10", "2027-01-11");

  expect(getKeys(listHistoryItems(sessions, 1))).toEqual(["2027-01-11", "session-1"]);
});
