import * as z from "zod/mini";

export const parkSchema = z.object({
  /** Equal to `parkCode`, except for `seki`, which is listed as `sequ` and `kica`. */
  id: z.string(),
  parkCode: z.string(),
  /** "Yosemite" */
  name: z.string(),
  /** "Yosemite National Park" */
  fullName: z.string(),
  /** Comma-separated postal codes: "ID,MT,WY". */
  states: z.string(),
  /** Null if the NPS record has no coordinates. */
  lat: z.nullable(z.number()),
  lon: z.nullable(z.number()),
  designation: z.string(),
});
export type Park = z.infer<typeof parkSchema>;

const trailSchema = z.object({
  /** Derived from `parkId` and the normalized name, so it is stable across refreshes. */
  id: z.string(),
  parkId: z.string(),
  name: z.string(),
  lengthMiles: z.number().check(z.gte(0.01)),
  /** An encoded polyline of [lat, lon] pairs with precision 5; empty if the trail is not mapped. */
  encodedRoute: z.string(),
  /** True if the NPS describes the trail to visitors in a things-to-do or places record. */
  isFeatured: z.boolean(),
});
export type Trail = z.infer<typeof trailSchema>;

const trailSourceSchema = z.enum(["mapService", "thingsToDo", "places"]);
export type TrailSource = z.infer<typeof trailSourceSchema>;

export const parkTrailsSchema = z.object({
  trails: z.array(trailSchema),
  /** False if the request to at least one source failed. */
  isComplete: z.boolean(),
  /** The sources that returned at least one record. */
  populatedSources: z.array(trailSourceSchema),
});
export type ParkTrails = z.infer<typeof parkTrailsSchema>;

/** `rateLimited` is HTTP 429, `refused` is 401 or 403, and `unavailable` is any other failure. */
export type CatalogFailure = "offline" | "rateLimited" | "refused" | "unavailable";
