import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { startNpsServer } from "../../dev/npsServer/startNpsServer";
import { seedState } from "../../dev/scenarios/seedState";
import { applyChange, launchApp, press, typeText } from "../../test/support/launchApp";

const getTrailLabels = () =>
  screen.getAllByRole("button", { name: /\d miles, / }).map(row => row.props.accessibilityLabel);

async function choosePark(parkName) {
  await typeText("Search parks or states", parkName);
  await press(new RegExp(`^${parkName},`));
}

async function openTrails(parkName, options) {
  await launchApp(options);
  await press("Parks");
  await choosePark(parkName);
}

describe("offline", () => {
  it("lists the trail in progress first and the finished one last", async () => {
    await openTrails("Grand Canyon", { scenario: "regular-hiker" });

    expect(getTrailLabels().at(0)).toBe(
      "Bright Angel Trail, 7.80 miles, 37.4% done, 1 h 58 min left",
    );
    expect(getTrailLabels().at(-1)).toBe("South Kaibab Trail, 6.40 miles, Finished Jan 2");
  });

  it("orders by length", async () => {
    await openTrails("Grand Canyon", { scenario: "regular-hiker" });

    await press("Longest", "radio");

    expect(getTrailLabels()[0]).toBe("North Kaibab Trail, 14.20 miles, 5 h 41 min of focus");
  });

  it("searches by name", async () => {
    await openTrails("Yosemite", { scenario: "catalog-cached" });

    await press("Search trails");
    await typeText("Search trails", "DOME");

    expect(getTrailLabels()).toEqual([expect.stringMatching(/^Half Dome Trail/)]);
  });

  it("opens Session Setup with the chosen trail", async () => {
    await openTrails("Yosemite", { scenario: "catalog-cached" });

    await press(/^Mist Trail/);

    expect(screen.getByRole("heading", { name: "Plan your hike" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Mist Trail/ })).toBeOnTheScreen();
  });

  it("returns to the Session Setup that opened the picker", async () => {
    await launchApp({ scenario: "catalog-cached" });
    await press("Change setup");
    await press(/Valley View Loop/);
    await choosePark("Yosemite");

    await press(/^Mist Trail/);

    expect(screen.getByRole("button", { name: /Mist Trail/ })).toBeOnTheScreen();
    expect(screen.getAllByText("Plan your hike", { includeHiddenElements: true })).toHaveLength(1);
  });

  it("explains that a park is not cached", async () => {
    await openTrails("Zion", { scenario: "catalog-cached" });

    expect(screen.getByText("Connect to load these trails")).toBeOnTheScreen();
  });

  it("lists the trails with progress of a park that is not cached", async () => {
    const seed = services => seedState(services, { catalog: { trailsByParkId: {} } });

    await openTrails("Grand Canyon", { scenario: "regular-hiker", seed });

    expect(getTrailLabels()).toHaveLength(2);
  });
});

describe("online", () => {
  let server;
  const openOnline = parkName =>
    openTrails(parkName, { scenario: "catalog-cached", npsServerUrl: server.url });

  beforeEach(async () => {
    server = await startNpsServer();
  });

  afterEach(() => server.close());

  it("opens a cached park with no request", async () => {
    await openOnline("Yosemite");

    expect(screen.getByText(/Last updated Jan 8, 2027/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it("shows a skeleton while a park loads", async () => {
    server.setSwitches({ delayMs: 30_000 });

    await openOnline("Zion");

    expect(screen.getByRole("progressbar", { name: "Loading trails" })).toBeOnTheScreen();
  });

  it("refreshes on a pull", async () => {
    await openOnline("Yosemite");

    await applyChange(() =>
      fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh"),
    );

    expect(await screen.findByText(/Last updated Jan 11, 2027/)).toBeOnTheScreen();
  });

  it("keeps the list and its date if a refresh fails", async () => {
    await openOnline("Yosemite");
    server.setSwitches({ errorStatus: 503 });

    await press("Refresh trails");

    expect(await screen.findByText(/Can’t reach the park service/)).toBeOnTheScreen();
    expect(screen.getByText("8 trails · Last updated Jan 8, 2027")).toBeOnTheScreen();
  });

  it("says that trails may be missing if one source fails", async () => {
    server.setSwitches({ errorStatus: 503, faultyEndpoint: "map" });

    await openOnline("Zion");

    expect(await screen.findByText(/Some trails may be missing/)).toBeOnTheScreen();
    expect(getTrailLabels()).toHaveLength(2);
  });

  it("explains that a park has no marked trails", async () => {
    await openOnline("Kobuk Valley");

    expect(await screen.findByText("No marked trails")).toBeOnTheScreen();
  });
});
