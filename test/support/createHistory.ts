import { FakeClock } from "../../dev/fakes/FakeClock";
import { createSampleHistory, type SampleHike } from "../../dev/scenarios/sampleHistory";
import { getFiveMileTrail } from "../../dev/scenarios/sampleTrails";
import type { History } from "../../src/types/history";
import { START_MS } from "./testServices";

const clock = new FakeClock(START_MS);
const trail = getFiveMileTrail();

/**
 * Returns the history of `hikes`, by default on the 5.0-mile trail, up to START_MS.
 * Histories with a different `idPrefix` share no ids, like those of two phones.
 */
export function createHistory(hikes: Partial<SampleHike>[], idPrefix = ""): History {
  const { attempts, sessions } = createSampleHistory(
    clock,
    hikes.map(hike => ({ trail, ...hike })),
  );
  return {
    attempts: attempts.map(attempt => ({ ...attempt, id: idPrefix + attempt.id })),
    sessions: sessions.map(session => ({
      ...session,
      id: idPrefix + session.id,
      attemptId: idPrefix + session.attemptId,
    })),
  };
}
