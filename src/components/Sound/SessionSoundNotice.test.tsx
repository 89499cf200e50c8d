import { screen } from "@testing-library/react-native";
import { advanceTime, applyChange, launchApp, press } from "../../../test/support/launchApp";
import { MINUTE_MS } from "../../../test/support/testServices";

it("pauses the sound and not the timer when headphones are unplugged", async () => {
  const services = await launchApp({ scenario: "session-running" });

  await applyChange(() => services.soundPlayer.emit({ type: "outputDisconnected" }));
  await advanceTime(services, MINUTE_MS);

  expect(services.soundPlayer.state.playingSoundId).toBeNull();
  expect(screen.getByText("Headphones disconnected.")).toBeOnTheScreen();
  expect(screen.getByText("13:30")).toBeOnTheScreen();
});

it.each(["outputDisconnected", "interruptionBegan"])("offers Resume sound after %s", async type => {
  const { soundPlayer } = await launchApp({ scenario: "session-running" });
  await applyChange(() => soundPlayer.emit({ type }));

  await press("Resume sound");

  expect(soundPlayer.state.playingSoundId).toBe("alpine-creek");
  expect(screen.queryByRole("button", { name: "Resume sound" })).toBeNull();
});

it("holds the sound in silent mode until Play anyway", async () => {
  const { soundPlayer } = await launchApp({ scenario: "session-silent-mode" });
  expect(screen.getByText("Silent mode is on.")).toBeOnTheScreen();
  expect(soundPlayer.state.playingSoundId).toBeNull();

  await press("Play anyway");

  expect(soundPlayer.state.playingSoundId).toBe("alpine-creek");
});

it("reports a file that fails to load while the session goes on", async () => {
  const services = await launchApp({ scenario: "session-sound-failed" });

  await advanceTime(services, MINUTE_MS);

  expect(screen.getByText("Alpine creek couldn’t be played.")).toBeOnTheScreen();
  expect(screen.getByText("13:30")).toBeOnTheScreen();
});

it("loads the file again on Try again", async () => {
  const { soundPlayer } = await launchApp({ scenario: "session-sound-failed" });
  soundPlayer.setState({ failsToLoad: false });

  await press("Try again");

  expect(soundPlayer.state.playingSoundId).toBe("alpine-creek");
});
