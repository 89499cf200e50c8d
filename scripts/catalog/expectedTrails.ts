interface ExpectedTrails {
  parkId: string;
  name: RegExp;
  /** The lengths of all trails of the park that match `name`, in ascending order. */
  lengthsMiles: number[];
}

/** Model-labelled from the text and geometry of the NPS records. */
export const EXPECTED_TRAILS: ExpectedTrails[] = [
  // Stated lengths.
  { parkId: "zion", name: /^Watchman/, lengthsMiles: [3.3] },
  { parkId: "zion", name: /^Grotto/, lengthsMiles: [1] },
  { parkId: "zion", name: /^Timber Creek/, lengthsMiles: [0.6] },
  { parkId: "yose", name: /^Four Mile Trail/, lengthsMiles: [9.6] },
  { parkId: "yose", name: /^Bridalveil Fall/, lengthsMiles: [0.5] },
  { parkId: "grsm", name: /Charlies Bunion/, lengthsMiles: [8] },
  // Mapped lengths, because the records state no single total.
  { parkId: "grca", name: /^Bright Angel Trail/, lengthsMiles: [7.8] },
  { parkId: "yell", name: /^Seven Mile Hole/, lengthsMiles: [4.9] },
  // Records that are not one hike.
  { parkId: "yose", name: /in Yosemite/, lengthsMiles: [] },
  { parkId: "kica", name: /Zumwalt/, lengthsMiles: [] },
  { parkId: "sequ", name: /Zumwalt/, lengthsMiles: [] },
  // Bad geometry: a 158-mile line, a segment in another region, a river typed as a land trail.
  { parkId: "romo", name: /^North Inlet.Flattop/, lengthsMiles: [8.7] },
  { parkId: "kova", name: /./, lengthsMiles: [] },
  { parkId: "cuva", name: /Water Trail/, lengthsMiles: [] },
];
