import { readFileSync } from "node:fs";

// The unpatched observer calls `play` when headphones connect, also on a paused sound.
it("removes the route and interruption observer from react-native-sound", () => {
  const source = readFileSync(require.resolve("react-native-sound/ios/RNSound.mm"), "utf8");

  expect(source).toContain("RCT_EXPORT_METHOD(play:");
  expect(source).not.toContain("AVAudioSessionRouteChangeNotification");
  expect(source).not.toContain("AVAudioSessionInterruptionNotification");
});
