import { render } from "@testing-library/react-native";
import { milestoneBadges } from "../../assets/badges/milestoneBadges";
import { MILESTONES } from "../../domain/progress/milestones";
import { MilestoneBadge } from "./MilestoneBadge";

it("has a badge with its own outline for every milestone", () => {
  const outlines = MILESTONES.map(({ thresholdMiles }) => milestoneBadges[thresholdMiles].outline);

  expect(new Set(outlines).size).toBe(MILESTONES.length);
});

it("names a thresholdMiles that has no badge", () => {
  expect(() => render(<MilestoneBadge thresholdMiles={7} isUnlocked size={56} />)).toThrow(
    "No milestone badge exists for thresholdMiles 7",
  );
});
