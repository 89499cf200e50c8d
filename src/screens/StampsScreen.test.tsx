import { screen } from "@testing-library/react-native";
import { openJourney } from "../../test/support/journeyActions";
import { launchApp, press } from "../../test/support/launchApp";

async function launchStamps(scenario) {
  await launchApp({ scenario });
  await openJourney("Overview");
  await press(/^Park stamps/);
}

const getStampLabels = () =>
  screen.getAllByRole("button", { name: /stamped/ }).map(stamp => stamp.props.accessibilityLabel);

it("lists stamped parks, then visited parks, then the rest", async () => {
  await launchStamps("regular-hiker");

  expect(screen.getByText("3 of 63 parks stamped")).toBeOnTheScreen();
  expect(getStampLabels().slice(0, 5)).toEqual([
    "Grand Canyon, stamped Jan 2, 2027",
    "Arches, stamped Dec 23, 2026",
    "Acadia, stamped Dec 17, 2026",
    "Yosemite, not stamped yet",
    "American Samoa, not stamped yet",
  ]);
});

it("opens the trails of a park", async () => {
  await launchStamps("regular-hiker");

  await press("Yosemite, not stamped yet");

  expect(await screen.findByRole("button", { name: /^Four Mile Trail/ })).toBeOnTheScreen();
});

it("shows earned stamps with no catalog and no connection", async () => {
  await launchStamps("stamps-no-catalog");

  expect(getStampLabels()).toEqual(["Yosemite, stamped Jan 11, 2027"]);
  expect(screen.getByText(/will appear once the list has loaded/)).toBeOnTheScreen();
});

it("explains stamps when there is nothing to list", async () => {
  await launchStamps("catalog-empty-offline");

  expect(screen.getByText("No stamps yet")).toBeOnTheScreen();
});
