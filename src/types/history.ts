import * as z from "zod/mini";
import { instantSchema, sessionSchema } from "./session";
import { trailSnapshotSchema } from "./trail";

/** One pass along a trail. Its snapshot makes progress independent of the catalog. */
export const trailAttemptSchema = z.object({
  id: z.string(),
  trail: trailSnapshotSchema,
  /** 1 for the first pass. The attempt with the highest number is the trail's current one. */
  passNumber: z.int().check(z.gte(1)),
  startedAt: instantSchema,
});
export type TrailAttempt = z.infer<typeof trailAttemptSchema>;

export const historySchema = z.object({
  attempts: z.array(trailAttemptSchema),
  /** Completed and abandoned sessions, oldest first. */
  sessions: z.array(sessionSchema),
});
export type History = z.infer<typeof historySchema>;
