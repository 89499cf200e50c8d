import { screen } from "@testing-library/react-native";
import { startNpsServer } from "../../dev/npsServer/startNpsServer";
import { applyChange, launchApp, press, typeText } from "../../test/support/launchApp";

describe("with a cache", () => {
  const getParkLabels = () =>
    screen.getAllByRole("button", { name: /, / }).map(card => card.props.accessibilityLabel);

  beforeEach(async () => {
    await launchApp({ scenario: "regular-hiker" });
    await press("Parks");
  });

  it("counts the stamps", () => {
    expect(screen.getByText("3 of 63 stamped")).toBeOnTheScreen();
  });

  it("filters the stamped parks", async () => {
    await press("Stamped", "radio");

    expect(getParkLabels()).toEqual([
      "Acadia, Maine, stamped",
      "Arches, Utah, stamped",
      "Grand Canyon, Arizona, stamped, in progress",
    ]);
  });

  it("combines a filter with the search", async () => {
    await press("In progress", "radio");
    await typeText("Search parks or states", "california");

    expect(getParkLabels()).toEqual(["Yosemite, California, in progress"]);
  });

  it("returns to all parks from a search with no results", async () => {
    await typeText("Search parks or states", "Atlantis");

    await press("Show all parks");

    expect(screen.getByText("63 parks")).toBeOnTheScreen();
  });
});

it("shows an expired cache with its date while offline", async () => {
  await launchApp({ scenario: "catalog-expired-offline" });

  await press("Parks");

  expect(screen.getByText(/offline\. Last updated Nov 27, 2026/)).toBeOnTheScreen();
  expect(screen.queryByText("Connect once to load parks")).toBeNull();
});

describe("without a cache", () => {
  let server;

  beforeEach(async () => {
    server = await startNpsServer();
  });

  afterEach(() => server.close());

  it("loads the parks on Retry after a rate limit", async () => {
    server.setSwitches({ errorStatus: 429 });
    await launchApp({ npsServerUrl: server.url });
    await press("Parks");
    await screen.findByText("The park service is busy");
    server.setSwitches({ errorStatus: null });

    await press("Retry");

    expect(await screen.findByText("63 parks")).toBeOnTheScreen();
  });

  it("loads the parks by itself when the connection returns", async () => {
    const services = await launchApp({
      scenario: "catalog-empty-offline",
      npsServerUrl: server.url,
    });
    await press("Parks");
    await screen.findByText("Connect once to load parks");

    await applyChange(() => services.connectivity.setState({ isOnline: true }));

    expect(await screen.findByText("63 parks")).toBeOnTheScreen();
  });
});
