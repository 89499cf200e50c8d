import type { NpsEndpoint } from "./switches";

/** Returns all records of `endpoint` in their wire shape. `parkCode` is "" for "parks". */
export type RecordSource = (endpoint: NpsEndpoint, parkCode: string) => unknown[];
