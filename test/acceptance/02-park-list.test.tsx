import { screen } from "@testing-library/react-native";
import { startNpsServer } from "../../dev/npsServer/startNpsServer";
import { launchApp, press, relaunchApp, terminateApp, typeText } from "../support/launchApp";

let server;

beforeEach(async () => {
  server = await startNpsServer();
});

afterEach(() => server.close());

async function loadParksOnFreshInstall() {
  const services = await launchApp({ scenario: "no-trail", npsServerUrl: server.url });
  await press("Parks");
  await screen.findByText(/^\d+ parks$/);
  return services;
}

/** The list is virtualized, so its last park is reached through the search. */
async function expectAllParks() {
  expect(screen.getByText("63 parks")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Acadia, Maine" })).toBeOnTheScreen();
  await typeText("Search parks or states", "zion");
  expect(screen.getByRole("button", { name: "Zion, Utah" })).toBeOnTheScreen();
}

it("lists 63 parks online", async () => {
  await loadParksOnFreshInstall();

  await expectAllParks();
});

it("lists the same parks from the cache after an offline relaunch", async () => {
  const services = await loadParksOnFreshInstall();
  await terminateApp(services);
  services.connectivity.setState({ isOnline: false });
  server.setSwitches({ isOffline: true });

  await relaunchApp(services);
  await press("Parks");

  await expectAllParks();
  expect(server.requests).toHaveLength(1);
});
