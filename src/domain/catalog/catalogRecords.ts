/** [lon, lat] in degrees: the order of GeoJSON and cheap-ruler. Encoded routes use [lat, lon]. */
export type Position = [number, number];

/** An NPS unit of any designation. */
export interface UnitRecord {
  parkCode: string;
  name: string;
  fullName: string;
  states: string;
  designation: string;
  position: Position | null;
}

/** One line of the map service. A trail has many, unordered and in either direction. */
export interface TrailSegment {
  name: string;
  status: string;
  type: string;
  /** The permitted uses, separated by "|" or ",". */
  use: string;
  positions: Position[];
}

/** A things-to-do or places record. */
export interface DescriptionRecord {
  title: string;
  /** The NPS activity names. Places have none. */
  activities: string[];
  /** The prose fields as HTML, the summary first. */
  htmlFields: string[];
  position: Position | null;
}
