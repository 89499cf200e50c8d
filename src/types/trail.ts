import * as z from "zod/mini";

/** A trail with the names of its park: all that Home, a session and Journey need to show it. */
export const trailSnapshotSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The NPS park code, except for `seki`, which is listed as `sequ` and `kica`. */
  parkId: z.string(),
  /** "Yosemite" */
  parkName: z.string(),
  /** "Yosemite National Park" */
  parkFullName: z.string(),
  lengthMiles: z.number().check(z.gte(0.01)),
  /** An encoded polyline of [lat, lon] pairs with precision 5; empty if the trail is not mapped. */
  encodedRoute: z.string(),
});
export type TrailSnapshot = z.infer<typeof trailSnapshotSchema>;
