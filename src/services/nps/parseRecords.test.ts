import { parseDescriptions, parseSegments, parseUnits } from "./parseRecords";

const UNIT = {
  parkCode: "test",
  fullName: "Test National Park",
  latitude: "40.5",
  longitude: "-110",
};
const LINE = [
  [-110, 40],
  [-110.01, 40],
];

function createFeature(geometry, properties = { TRLNAME: "Pine" }) {
  return { type: "Feature", geometry, properties };
}

it("skips a malformed record and keeps the others", () => {
  expect(parseUnits([null, { parkCode: 7 }, UNIT])).toMatchObject([{ position: [-110, 40.5] }]);
});

it("skips a malformed record that is the only one", () => {
  expect(parseDescriptions([{ title: null }])).toEqual([]);
});

it("throws if all records are malformed", () => {
  expect(() => parseUnits([{}, {}])).toThrow("All 2 records of the response are malformed");
});

it.each(["", "north", "95", null])("keeps a unit whose latitude is %j", latitude => {
  expect(parseUnits([{ ...UNIT, latitude }])).toMatchObject([{ position: null }]);
});

it("collects the non-empty prose fields, the summary first", () => {
  const record = {
    title: "Pine",
    bodyText: "Body",
    longDescription: null,
    listingDescription: "Summary",
  };

  expect(parseDescriptions([record])[0].htmlFields).toEqual(["Summary", "Body"]);
});

it("returns one segment per line of a MultiLineString", () => {
  const feature = createFeature({ type: "MultiLineString", coordinates: [LINE, LINE] });

  expect(parseSegments([feature])).toHaveLength(2);
});

it("uses MAPLABEL if TRLNAME is blank", () => {
  const feature = createFeature(
    { type: "LineString", coordinates: LINE },
    { TRLNAME: " ", MAPLABEL: "Oak" },
  );

  expect(parseSegments([feature])[0].name).toBe("Oak");
});

it("skips features with no geometry or invalid coordinates", () => {
  const features = [
    createFeature(null),
    createFeature({
      type: "LineString",
      coordinates: [
        [-110, null],
        [0, 0],
      ],
    }),
  ];

  expect(parseSegments(features)).toEqual([]);
});
