import { readFileSync } from "node:fs";

// The unpatched trigger matches a local date and time, so a change of time zone shifts it.
it("makes notifee schedule a one-time notification by elapsed time", () => {
  const source = readFileSync(
    require.resolve("@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.m"),
    "utf8",
  );

  expect(source).toContain("triggerWithTimeInterval:interval repeats:NO");
  expect(source).not.toContain("NSCalendarUnitYear");
});
