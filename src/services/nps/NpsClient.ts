import type { CatalogFailure, Park, ParkTrails } from "../../types/catalog";

interface FetchedTrails extends ParkTrails {
  /** The failure of a source if `isComplete` is false, otherwise null. */
  failure: CatalogFailure | null;
}

export interface NpsClient {
  /** Rejects with an `NpsError` if the request fails or the response contains no national park. */
  fetchParks(): Promise<Park[]>;
  /** Resolves with the trails of the sources that responded, also if none did. */
  fetchTrails(park: Park): Promise<FetchedTrails>;
}
