import { fireEvent, screen } from "@testing-library/react-native";
import { applyChange, launchApp, press } from "../../../test/support/launchApp";
import { readStoredSlice } from "../../../test/support/readStoredSlice";

async function openSetup(scenario) {
  const services = await launchApp({ scenario });
  await press("Change setup");
  return services;
}

const getToggle = () => screen.getByRole("switch", { name: "Shield distracting apps" });
const setToggle = value => applyChange(() => fireEvent(getToggle(), "valueChange", value));

it("is disabled until the authorization is known", async () => {
  const { shield } = await openSetup("shield-checking");
  expect(screen.getByText("Checking Screen Time access…")).toBeOnTheScreen();
  expect(getToggle()).toHaveProp("disabled", true);

  await applyChange(() => shield.changeAuthorization("approved"));

  expect(getToggle()).toHaveProp("disabled", false);
});

it("asks for authorization and opens the picker when first turned on, with no subscription", async () => {
  await openSetup("free-hike-used");

  await setToggle(true);

  expect(getToggle()).toBeChecked();
  expect(screen.getByText("6 apps")).toBeOnTheScreen();
});

it("turns off again if the prompt is refused", async () => {
  const { shield } = await openSetup("subscriber");
  shield.setState({ promptResult: "denied" });

  await setToggle(true);

  expect(getToggle()).not.toBeChecked();
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

it("reports a failed authorization request and stays off", async () => {
  const { shield } = await openSetup("subscriber");
  shield.setState({ failsToAuthorize: true });

  await setToggle(true);

  expect(screen.getByRole("alert")).toHaveTextContent(/Screen Time couldn.t be set up/);
  expect(getToggle()).not.toBeChecked();
});

it.each([
  ["shield-denied", "Ask again"],
  ["shield-revoked", "Allow again"],
  ["shield-no-apps", "Choose apps"],
  ["shield-too-many-apps", "Manage apps"],
])("recovers from %s through %s", async (scenario, actionLabel) => {
  const { shield } = await openSetup(scenario);

  await press(actionLabel);
  await press("Start");

  expect(shield.isShielding()).toBe(true);
});

it("follows a revocation while it is shown", async () => {
  const { shield } = await openSetup("shield-ready");

  await applyChange(() => shield.changeAuthorization("denied"));

  expect(screen.getByText("Screen Time access was turned off")).toBeOnTheScreen();
});

it("shows the new count after Manage apps", async () => {
  const { shield } = await openSetup("shield-ready");
  shield.setState({ pickerApplicationCount: 50 });

  await press("Manage apps");

  expect(screen.getByText("50 apps")).toBeOnTheScreen();
});

it("reports a picker that fails to open, and keeps the selection", async () => {
  await openSetup("shield-picker-fails");

  await press("Manage apps");

  expect(screen.getByRole("alert")).toHaveTextContent(/list of apps couldn.t be opened/);
  expect(screen.getByText("6 apps")).toBeOnTheScreen();
});

it("reports a Settings app that fails to open", async () => {
  const { system } = await openSetup("shield-denied");
  jest.spyOn(system, "openSettings").mockRejectedValue(new Error("openSettings failed"));

  await press("Open Settings");

  expect(screen.getByRole("alert")).toHaveTextContent(/Settings couldn.t be opened/);
});

it("does not open the picker when turned on with apps chosen", async () => {
  const { shield } = await openSetup("shield-ready");
  const presentPicker = jest.spyOn(shield, "presentPicker");

  await setToggle(false);
  await setToggle(true);

  expect(getToggle()).toBeChecked();
  expect(presentPicker).not.toHaveBeenCalled();
});

it("starts an unshielded session when turned off", async () => {
  const { shield } = await openSetup("shield-ready");

  await setToggle(false);
  await press("Start");

  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
  expect(shield.isShielding()).toBe(false);
});

it.each([
  ["shield-no-apps", /Choose the apps to shield/, false],
  ["shield-too-many-apps", /iOS shields up to 50 apps/, false],
  ["shield-ready", "6 apps", true],
])("in %s shows %s and records shielded as %s", async (scenario, text, shielded) => {
  const services = await openSetup(scenario);
  expect(screen.getByText(text)).toBeOnTheScreen();

  await press("Start");

  expect(readStoredSlice(services, "activeSession").session).toMatchObject({
    state: "running",
    shielded,
  });
  expect(services.shield.isShielding()).toBe(shielded);
});
