import * as z from "zod/mini";
import type {
  DescriptionRecord,
  Position,
  TrailSegment,
  UnitRecord,
} from "../../domain/catalog/catalogRecords";
import { NpsError } from "./NpsError";

/** A missing, null or non-string value becomes "". */
const textSchema = z.catch(z.string(), "");
const coordinateSchema = z.catch(z.union([z.string(), z.number()]), "");
const coordinatesShape = { latitude: coordinateSchema, longitude: coordinateSchema };

const unitSchema = z.object({
  ...coordinatesShape,
  parkCode: z.string().check(z.minLength(1)),
  fullName: z.string().check(z.trim(), z.minLength(1)),
  name: textSchema,
  states: textSchema,
  designation: textSchema,
});

const descriptionSchema = z.object({
  ...coordinatesShape,
  title: z.string(),
  activities: z.catch(z.array(z.object({ name: textSchema })), []),
  shortDescription: textSchema,
  longDescription: textSchema,
  durationDescription: textSchema,
  accessibilityInformation: textSchema,
  listingDescription: textSchema,
  bodyText: textSchema,
});

// A park has up to 200,000 positions, so `isLine` checks them without a schema that copies each.
const lineSchema = z.custom<Position[]>(isLine);
const featureSchema = z.object({
  properties: z.object({
    TRLNAME: textSchema,
    MAPLABEL: textSchema,
    TRLSTATUS: textSchema,
    TRLTYPE: textSchema,
    TRLUSE: textSchema,
  }),
  geometry: z.nullable(
    z.discriminatedUnion("type", [
      z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
      z.object({ type: z.literal("MultiLineString"), coordinates: z.array(lineSchema) }),
    ]),
  ),
});

function isPosition(value: unknown): value is Position {
  if (!Array.isArray(value)) return false;
  const lon: unknown = value[0];
  const lat: unknown = value[1];
  return (
    typeof lon === "number" &&
    typeof lat === "number" &&
    Math.abs(lon) <= 180 &&
    Math.abs(lat) <= 90
  );
}

function isLine(value: unknown): boolean {
  return Array.isArray(value) && value.every(isPosition);
}

/** Returns null for coordinates that are empty, zero or out of range. */
function parsePosition(longitude: string | number, latitude: string | number): Position | null {
  const position = [Number(longitude), Number(latitude)];
  return isPosition(position) && !position.includes(0) ? position : null;
}

/** Skips each record that does not match `schema`. Throws if there are several and none matches. */
function parseEach<Output>(records: unknown[], schema: z.ZodMiniType<Output>): Output[] {
  const parsedRecords = records.flatMap(record => {
    const result = schema.safeParse(record);
    return result.success ? [result.data] : [];
  });
  if (records.length > 1 && parsedRecords.length === 0) {
    throw new NpsError(`All ${records.length} records of the response are malformed`);
  }
  return parsedRecords;
}

export function parseUnits(records: unknown[]): UnitRecord[] {
  return parseEach(records, unitSchema).map(({ latitude, longitude, ...unit }) => ({
    ...unit,
    position: parsePosition(longitude, latitude),
  }));
}

export function parseDescriptions(records: unknown[]): DescriptionRecord[] {
  return parseEach(records, descriptionSchema).map(record => ({
    title: record.title,
    activities: record.activities.map(activity => activity.name),
    htmlFields: [
      record.shortDescription,
      record.listingDescription,
      record.longDescription,
      record.bodyText,
      record.durationDescription,
      record.accessibilityInformation,
    ].filter(html => html !== ""),
    position: parsePosition(record.longitude, record.latitude),
  }));
}

export function parseSegments(features: unknown[]): TrailSegment[] {
  return parseEach(features, featureSchema).flatMap(({ properties, geometry }) => {
    if (geometry === null) return [];
    const lines = geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates;
    return lines.map(positions => ({
      name: properties.TRLNAME.trim() || properties.MAPLABEL.trim(),
      status: properties.TRLSTATUS,
      type: properties.TRLTYPE,
      use: properties.TRLUSE,
      positions,
    }));
  });
}
