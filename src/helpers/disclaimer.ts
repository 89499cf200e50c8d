export const NAVIGATION_DISCLAIMER =
  "This is a focus timer, and its hikes are simulated. It is not for navigation or trail safety, and real trail conditions may differ from what it shows.";

export const AFFILIATION_DISCLAIMER =
  "Focus Timer Trails is not affiliated with or endorsed by the National Park Service.";
