import { createFakeNativeModules } from "../../../test/support/createFakeNativeModules";
import { createDeviceLiveActivity } from "./createDeviceLiveActivity";

const CONTENT = {
  sessionId: "session-1",
  trailName: "Mist Trail",
  plannedSec: 1500,
  focusedSec: 630,
  percentDone: 42,
  updatedAtMs: 1_000,
  endsAtMs: 871_000,
};

let native;
let liveActivity;

beforeEach(() => {
  native = createFakeNativeModules().NativeLiveActivity;
  liveActivity = createDeviceLiveActivity(native);
});

it("passes the content in the parameter order of the spec", async () => {
  await liveActivity.show(CONTENT);

  expect(native.show).toHaveBeenCalledWith(
    "session-1",
    "Mist Trail",
    1500,
    630,
    42,
    1_000,
    871_000,
  );
});

it("rejects if ActivityKit throws", async () => {
  native.show.mockRejectedValue(new Error("Maximum number of activities"));

  await expect(liveActivity.show(CONTENT)).rejects.toThrow("Maximum number of activities");
});

it("ends all activities", async () => {
  await liveActivity.endAll();

  expect(native.endAll).toHaveBeenCalledTimes(1);
});
