import * as z from "zod/mini";
import { soundIdSchema } from "./sound";

export const MIN_PLANNED_MIN = 5;
export const MAX_PLANNED_MIN = 180;

export const plannedMinSchema = z.int().check(z.gte(MIN_PLANNED_MIN), z.lte(MAX_PLANNED_MIN));

/** An ISO 8601 instant in UTC. */
export const instantSchema = z.iso.datetime();

const sessionSecondsSchema = z.int().check(z.gte(0), z.lte(MAX_PLANNED_MIN * 60));

export const sessionSchema = z.object({
  id: z.string(),
  intention: z.string(),
  trailId: z.string(),
  attemptId: z.string(),
  soundId: soundIdSchema,
  plannedMin: plannedMinSchema,
  state: z.enum(["running", "paused", "completed", "abandoned"]),
  startedAt: instantSchema,
  endedAt: z.nullable(instantSchema),
  pausedAt: z.nullable(instantSchema),
  /** Negative if the clock was set back during a pause, which keeps the focused time correct. */
  pausedTotalMs: z.number(),
  /** 0 until the session ends; `getFocusedSec` gives the live value. */
  focusedSec: sessionSecondsSchema,
  /** The distance earned, in seconds of walking. */
  creditedDistanceSec: sessionSecondsSchema,
  /** Whether a shield was really applied. */
  shielded: z.boolean(),
  /** The user's "I finished it" mark. */
  intentionDone: z.boolean(),
  /** The device's calendar day at the start, as YYYY-MM-DD. */
  localDate: z.iso.date(),
  /** The device's offset from UTC at the start. */
  utcOffsetMin: z.int().check(z.gte(-24 * 60), z.lte(24 * 60)),
});
export type Session = z.infer<typeof sessionSchema>;
