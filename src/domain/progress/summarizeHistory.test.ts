import { getFiveMileTrail } from "../../../dev/scenarios/sampleTrails";
import { createHistory } from "../../../test/support/createHistory";
import { getMilestonesBetween } from "./milestones";
import { summarizeHistory } from "./summarizeHistory";

const trail = getFiveMileTrail();

it("unlocks the 50-mile milestone after 48 sessions of 25 minutes", () => {
  const longTrail = { ...trail, lengthMiles: 93 };
  const { distanceSec } = summarizeHistory(createHistory(Array(48).fill({ trail: longTrail })));

  expect(getMilestonesBetween(0, distanceSec).at(-1).thresholdMiles).toBe(50);
});

it("leaves an abandoned session out of the totals", () => {
  const summary = summarizeHistory(createHistory([{ trail, abandonedAtMin: 20 }]));

  expect(summary).toMatchObject({ completedCount: 0, focusedSec: 0, distanceSec: 0 });
});

it("takes the latest pass as a trail's current attempt", () => {
  const summary = summarizeHistory(createHistory([{ trail, plannedMin: 120 }, { trail }]));

  expect(summary.progressByTrailId.get(trail.id).distanceSec).toBe(1500);
});

it("keeps a park's stamp after its trail is restarted", () => {
  const summary = summarizeHistory(createHistory([{ trail, plannedMin: 120 }, { trail }]));

  expect([...summary.stampsByParkId.keys()]).toEqual(["yose"]);
});

it("clears the finish of an attempt that falls short without one of its sessions", () => {
  const { attempts, sessions } = createHistory([{ trail }, { trail, plannedMin: 120 }]);

  const summary = summarizeHistory({ attempts, sessions: sessions.slice(1) });

  expect(summary.progressByTrailId.get(trail.id).completedAt).toBeNull();
});
