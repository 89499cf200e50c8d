import CheapRuler from "cheap-ruler";
import KDBush from "kdbush";
import type { Position } from "./catalogRecords";

/** No two consecutive segments of a route are further apart than this. */
export const MAX_GAP_METERS = 90;
/** Further segments of one trail are ignored, which bounds the running time on any input. */
export const MAX_SEGMENT_COUNT = 2000;
/** Endpoints are connected in passes of growing radius, so that smaller gaps take precedence. */
const GAP_RADII_METERS = [2, 10, 30, 60, MAX_GAP_METERS];

/** Each query returns about two endpoints, so small leaves of the spatial index are faster. */
const INDEX_NODE_SIZE = 8;

/** A node of the graph: the endpoints that meet at one location. */
interface Junction {
  endpoints: Endpoint[];
}

interface Endpoint {
  segment: Segment;
  isStart: boolean;
  /** In meters. */
  x: number;
  y: number;
  junction: Junction;
}

/** An edge of the graph. */
interface Segment {
  positions: Position[];
  lengthMeters: number;
  endpoints: Endpoint[];
  /** The connected segments, this one included. They share one array. */
  component: Segment[];
}

/** A path through the graph, as a linked list from its last segment back to its first. */
interface Path {
  /** The endpoint through which the path leaves its last segment. */
  exit: Endpoint;
  lengthMeters: number;
  previous: Path | null;
}

function createSegment(positions: Position[], ruler: CheapRuler): Segment {
  const lengthMeters = ruler.lineDistance(positions);
  const segment: Segment = { positions, lengthMeters, endpoints: [], component: [] };
  segment.component.push(segment);
  segment.endpoints = [...positions.slice(0, 1), ...positions.slice(-1)].map(
    ([lon, lat], index) => {
      const junction: Junction = { endpoints: [] };
      const endpoint = {
        segment,
        isStart: index === 0,
        x: lon * ruler.kx,
        y: lat * ruler.ky,
        junction,
      };
      junction.endpoints.push(endpoint);
      return endpoint;
    },
  );
  return segment;
}

function getGapMeters(first: Endpoint, second: Endpoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Merges two junctions, unless that would close a cycle or span more than `MAX_GAP_METERS`. */
function connectEndpoints(first: Endpoint, second: Endpoint): void {
  if (first.segment.component === second.segment.component) return;
  const { junction } = first;
  const addedEndpoints = second.junction.endpoints;
  const exceedsMaxGap = addedEndpoints.some(added =>
    junction.endpoints.some(endpoint => getGapMeters(endpoint, added) > MAX_GAP_METERS),
  );
  if (exceedsMaxGap) return;
  for (const endpoint of addedEndpoints) {
    endpoint.junction = junction;
    junction.endpoints.push(endpoint);
  }
  const isFirstLarger = first.segment.component.length >= second.segment.component.length;
  const larger = (isFirstLarger ? first : second).segment.component;
  for (const segment of (isFirstLarger ? second : first).segment.component) {
    segment.component = larger;
    larger.push(segment);
  }
}

/** Connects the segments into a forest, so that one path leads between any two junctions. */
function connectSegments(segments: Segment[]): void {
  const endpoints = segments.flatMap(segment => segment.endpoints);
  const spatialIndex = new KDBush(endpoints.length, INDEX_NODE_SIZE);
  for (const { x, y } of endpoints) spatialIndex.add(x, y);
  spatialIndex.finish();

  for (const radiusMeters of GAP_RADII_METERS) {
    // Forks are connected last, so that a loop is cut at its fork and is traversed in full.
    for (const maxNeighborCount of [2, Infinity]) {
      for (const endpoint of endpoints) {
        if (endpoint.junction.endpoints.length > 1) continue;
        const neighborIndices = spatialIndex.within(endpoint.x, endpoint.y, radiusMeters);
        if (neighborIndices.length > maxNeighborCount) continue;
        for (const index of neighborIndices)
          connectEndpoints(endpoint, endpoints[index] ?? endpoint);
      }
    }
  }
}

/** Returns the longest path that starts by entering a segment through one of `entries`. */
function findLongestPath(entries: Endpoint[]): Path | null {
  let longest: Path | null = null;
  const stack = entries.map(entry => ({ entry, previous: null as Path | null }));
  for (let step = stack.pop(); step; step = stack.pop()) {
    const { entry, previous } = step;
    const exit = entry.segment.endpoints.find(endpoint => endpoint !== entry) ?? entry;
    const lengthMeters = (previous?.lengthMeters ?? 0) + entry.segment.lengthMeters;
    const path = { exit, lengthMeters, previous };
    if (longest === null || lengthMeters > longest.lengthMeters) longest = path;
    for (const nextEntry of exit.junction.endpoints) {
      if (nextEntry !== exit) stack.push({ entry: nextEntry, previous: path });
    }
  }
  return longest;
}

/** The longest path of a tree starts at the node that is furthest from any other node. */
function findDiameter({ endpoints }: Segment): Path | null {
  const furthest = findLongestPath(endpoints[0]?.junction.endpoints ?? []);
  return furthest && findLongestPath(furthest.exit.junction.endpoints);
}

/**
 * Returns the longest continuous route through `lines`, as the lines that it uses, ordered and
 * oriented end to start. Branches and disconnected lines are omitted.
 */
export function joinSegments(lines: Position[][]): Position[][] {
  const usableLines = lines.filter(line => line.length >= 2).slice(0, MAX_SEGMENT_COUNT);
  const ruler = new CheapRuler(usableLines[0]?.[0]?.[1] ?? 0, "meters");
  const segments = usableLines.map(line => createSegment(line, ruler));
  connectSegments(segments);

  let longest: Path | null = null;
  for (const segment of segments.filter(candidate => candidate.component[0] === candidate)) {
    const path = findDiameter(segment);
    if (path && (longest === null || path.lengthMeters > longest.lengthMeters)) longest = path;
  }

  const route: Position[][] = [];
  for (let path = longest; path; path = path.previous) {
    const { segment, isStart } = path.exit;
    route.push(isStart ? segment.positions : [...segment.positions].reverse());
  }
  return route;
}
