import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, applyChange, launchApp, press } from "../../test/support/launchApp";

async function openPicker() {
  const services = await launchApp({ scenario: "free-user" });
  await press("Change setup");
  await press(/^Alpine creek, Volume/);
  return services;
}

const fireSliderEvent = (eventName, volume) =>
  applyChange(() => fireEvent(screen.getByLabelText("Volume"), eventName, volume));

it("lists ten sounds and No sound, with the current one checked", async () => {
  await openPicker();

  expect(screen.getAllByRole("radio")).toHaveLength(11);
  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Alpine creek");
});

it.each(["Campfire", "No sound"])("shows the choice %s in Setup", async name => {
  await openPicker();

  await press(name, "radio");
  await press("Back");

  expect(screen.getByRole("button", { name: new RegExp(`^${name},`) })).toBeOnTheScreen();
});

it("plays a preview for 10 seconds with a progress bar", async () => {
  const services = await openPicker();

  await press("Preview Rain");
  await advanceTime(services, 9999);
  expect(services.soundPlayer.state.playingSoundId).toBe("rain");
  expect(screen.getByRole("progressbar", { name: "Preview of Rain" })).toBeOnTheScreen();

  await advanceTime(services, 1);
  expect(services.soundPlayer.state.playingSoundId).toBeNull();
  expect(screen.queryByRole("progressbar")).toBeNull();
});

it("keeps the choice when another sound is previewed", async () => {
  await openPicker();

  await press("Preview Rain");

  expect(screen.getByRole("radio", { name: "Alpine creek" })).toBeChecked();
});

it("plays one preview at a time", async () => {
  const { soundPlayer } = await openPicker();

  await press("Preview Rain");
  await press("Preview Forest");

  expect(soundPlayer.state.playingSoundId).toBe("forest");
  expect(screen.getByRole("progressbar")).toHaveAccessibleName("Preview of Forest");
});

it.each(["Stop preview of Rain", "Back"])("stops a preview on %s", async buttonName => {
  const { soundPlayer } = await openPicker();
  await press("Preview Rain");

  await press(buttonName);

  expect(soundPlayer.state.playingSoundId).toBeNull();
});

it("holds a preview in silent mode until Play anyway", async () => {
  const { soundPlayer } = await openPicker();
  soundPlayer.setState({ isSilentMode: true });

  await press("Preview Rain");
  expect(screen.getByText("Silent mode is on.")).toBeOnTheScreen();
  expect(soundPlayer.state.playingSoundId).toBeNull();

  await press("Play anyway");
  expect(soundPlayer.state.playingSoundId).toBe("rain");
});

it("reports a preview that fails to load", async () => {
  const { soundPlayer } = await openPicker();
  soundPlayer.setState({ failsToLoad: true });

  await press("Preview Rain");

  expect(screen.getByText("Rain couldn’t be played.")).toBeOnTheScreen();
});

it("changes the volume during a drag and stores it on release", async () => {
  const { soundPlayer, storage } = await openPicker();
  const storedItems = new Map(storage.items);

  await fireSliderEvent("slidingStart", 0.6);
  await fireSliderEvent("valueChange", 0.3);
  expect(soundPlayer.state.volume).toBe(0.3);
  expect(screen.getByText("30%")).toBeOnTheScreen();
  expect(storage.items).toEqual(storedItems);

  await fireSliderEvent("slidingComplete", 0.3);
  await press("Back");
  expect(screen.getByText("Volume 30%")).toBeOnTheScreen();
});

it("stores a volume that VoiceOver sets without a drag", async () => {
  await openPicker();

  await fireSliderEvent("valueChange", 0.7);
  await press("Back");

  expect(screen.getByText("Volume 70%")).toBeOnTheScreen();
});
