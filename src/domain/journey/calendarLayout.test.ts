import {
  addMonths,
  getActiveRanges,
  getLastWeekDates,
  getMonthWeeks,
  getWeekDates,
} from "./calendarLayout";

it.each(["2027-03-08", "2027-03-14"])("puts %s in the week of Monday, March 8", date => {
  expect(getWeekDates(date)[0]).toBe("2027-03-08");
});

it("lists seven consecutive days across a year's end", () => {
  const days = getLastWeekDates("2027-01-02").map(date => date.slice(-2));

  expect(days).toEqual(["27", "28", "29", "30", "31", "01", "02"]);
});

it("steps back over a year's end", () => {
  expect(addMonths("2027-01", -2)).toBe("2026-11");
});

it.each([
  ["2027-02", 4, 28],
  ["2028-02", 5, 29],
  ["2027-05", 6, 31],
])("lays out %s in %d weeks with %d days", (month, weekCount, dayCount) => {
  const weeks = getMonthWeeks(month, new Set());

  expect(weeks).toHaveLength(weekCount);
  expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
});

it("joins a day to an active day in the previous month", () => {
  const [firstWeek] = getMonthWeeks("2027-01", new Set(["2026-12-31", "2027-01-01"]));

  expect(firstWeek[4]).toMatchObject({ dayOfMonth: 1, joinsPrevious: true, joinsNext: false });
});

it("continues a range across the end of a week", () => {
  const activeDates = new Set(["2027-01-02", "2027-01-03", "2027-01-04", "2027-01-06"]);

  expect(getActiveRanges(getMonthWeeks("2027-01", activeDates).flat())).toEqual([
    { first: 2, last: 4 },
    { first: 6, last: 6 },
  ]);
});
