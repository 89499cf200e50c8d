import { parse } from "papaparse";
import { createHistory } from "../../../test/support/createHistory";
import { serializeHistoryCsv } from "./serializeHistoryCsv";

function exportRow(fields) {
  const { attempts, sessions } = createHistory([{}]);
  const csv = serializeHistoryCsv({ attempts, sessions: [{ ...sessions[0], ...fields }] });
  return parse(csv, { header: true }).data[0];
}

it("writes a byte order mark, a header and one CRLF row per session", () => {
  const history = createHistory([
    { daysAgo: 1, intention: "Réviser 📚", intentionDone: true },
    { daysAgo: 0, intention: "Inbox", abandonedAtMin: 9.5 },
  ]);

  expect(serializeHistoryCsv(history).split("\r\n")).toEqual([
    "\uFEFFDate,Start time,UTC offset (minutes),Intention,Trail,Park,Outcome,Planned minutes,Focused minutes,Miles,Intention finished",
    "2027-01-10,09:35,0,Réviser 📚,Valley View Loop,Yosemite National Park,Completed,25,25,1.0417,Yes",
    "2027-01-11,09:35,0,Inbox,Valley View Loop,Yosemite National Park,Ended early,25,9.5,0,No",
  ]);
});

it("states the start at the session's own offset", () => {
  const row = exportRow({
    startedAt: "2027-01-12T07:50:00.000Z",
    localDate: "2027-01-11",
    utcOffsetMin: -480,
  });

  expect(row).toMatchObject({
    Date: "2027-01-11",
    "Start time": "23:50",
    "UTC offset (minutes)": "-480",
  });
});

it.each(["=SUM(A1)", "+1", "-1", "@cmd", "=1\n+2"])("keeps the intention %j as text", intention => {
  expect(exportRow({ intention }).Intention).toBe(`'${intention}`);
});

it("quotes commas, quotes and line breaks", () => {
  const intention = 'Read "Walden",\nthen rest';

  expect(exportRow({ intention }).Intention).toBe(intention);
});
