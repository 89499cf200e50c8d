import * as z from "zod/mini";

const endpointSchema = z.enum(["parks", "thingstodo", "places", "map"]);
export type NpsEndpoint = z.infer<typeof endpointSchema>;

export const switchesSchema = z.strictObject({
  delayMs: z.int().check(z.gte(0)),
  /** Closes each connection without a response. */
  isOffline: z.boolean(),
  errorStatus: z.nullable(z.int().check(z.gte(400), z.lte(599))),
  /** Replaces the body of an HTTP 200 response with HTML, an empty result or an error object. */
  bodyFault: z.nullable(z.enum(["malformed", "empty", "error"])),
  /** Restricts the four switches above to one endpoint; null applies them to all. */
  faultyEndpoint: z.nullable(endpointSchema),
  /** Caps the record count of a page, whatever the request asks for. */
  maxPageSize: z.int().check(z.gte(1)),
});
export type NpsServerSwitches = z.infer<typeof switchesSchema>;

export const DEFAULT_NPS_SWITCHES: NpsServerSwitches = {
  delayMs: 0,
  isOffline: false,
  errorStatus: null,
  bodyFault: null,
  faultyEndpoint: null,
  maxPageSize: 2000,
};
