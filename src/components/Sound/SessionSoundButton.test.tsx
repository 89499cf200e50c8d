import { fireEvent, screen } from "@testing-library/react-native";
import { applyChange, launchApp, press } from "../../../test/support/launchApp";

async function openSoundSheet() {
  const { soundPlayer } = await launchApp({ scenario: "session-running" });
  await press("Sound, Alpine creek");
  return soundPlayer;
}

const setMuted = isMuted =>
  applyChange(() =>
    fireEvent(screen.getByRole("switch", { name: "Mute" }), "valueChange", isMuted),
  );

it("mutes and unmutes the sound", async () => {
  const soundPlayer = await openSoundSheet();

  await setMuted(true);
  expect(soundPlayer.state.playingSoundId).toBeNull();
  expect(screen.getByRole("button", { name: "Sound, muted" })).toBeOnTheScreen();

  await setMuted(false);
  expect(soundPlayer.state.playingSoundId).toBe("alpine-creek");
});

it("changes the volume", async () => {
  const soundPlayer = await openSoundSheet();

  await applyChange(() => fireEvent(screen.getByLabelText("Volume"), "slidingComplete", 0.2));

  expect(soundPlayer.state).toMatchObject({ playingSoundId: "alpine-creek", volume: 0.2 });
});

it("changes the sound and returns to the session", async () => {
  const soundPlayer = await openSoundSheet();

  await press("Alpine creek, Change sound");
  await press("Ocean waves", "radio");
  await press("Back");

  expect(soundPlayer.state.playingSoundId).toBe("ocean-waves");
  expect(screen.getByRole("button", { name: "Sound, Ocean waves" })).toBeOnTheScreen();
});
