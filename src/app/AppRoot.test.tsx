import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { advanceTime, applyChange, launchApp, press } from "../../test/support/launchApp";
import { MINUTE_MS } from "../../test/support/testServices";

afterEach(() => jest.restoreAllMocks());

function throwError() {
  throw new Error("Simulated error");
}

describe("a slow read", () => {
  async function launchWithHeldReads() {
    let releaseReads;
    const release = new Promise(resolve => (releaseReads = resolve));
    const seed = ({ storage }) =>
      jest.spyOn(storage, "getItem").mockImplementation(async key => {
        await release;
        return storage.items.get(key) ?? null;
      });
    const services = await launchApp({ seed });
    await advanceTime(services, 3000);
    return { services, releaseReads };
  }

  it("replaces the launch screen with a message after 3 s", async () => {
    const { services } = await launchWithHeldReads();

    expect(screen.getByRole("heading", { name: "Opening your journey" })).toBeOnTheScreen();
    expect(services.system.state.isLaunchScreenVisible).toBe(false);
  });

  it("opens Home when it ends", async () => {
    const { releaseReads } = await launchWithHeldReads();

    await applyChange(releaseReads);

    expect(screen.getByRole("heading", { name: "Valley View Loop" })).toBeOnTheScreen();
  });
});

describe("a failed write", () => {
  it("keeps Recap open under a notice", async () => {
    await launchApp({ scenario: "storage-full" });

    await press("Done");

    expect(screen.getByText(/Your latest changes aren’t saved/)).toBeOnTheScreen();
    expect(screen.getByText("Hike complete")).toBeOnTheScreen();
  });

  it("says when saving again failed too", async () => {
    await launchApp({ scenario: "storage-full" });

    await press("Save again");

    expect(screen.getByText(/Still not saved/)).toBeOnTheScreen();
  });

  it("removes the notice when saving again succeeds", async () => {
    const { storage } = await launchApp({ scenario: "storage-full" });
    storage.setState({ failsToWrite: false });

    await press("Save again");

    expect(screen.queryByRole("button", { name: "Save again" })).toBeNull();
  });
});

describe("a rendering error", () => {
  async function launchWithRenderError() {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const getDimensions = jest.spyOn(Dimensions, "get").mockImplementation(throwError);
    const services = await launchApp({ scenario: "session-running" });
    getDimensions.mockRestore();
    return services;
  }

  it("shows a recovery screen", async () => {
    await launchWithRenderError();

    expect(screen.getByRole("heading", { name: "That screen didn’t open" })).toBeOnTheScreen();
  });

  it("returns to the session, which kept running", async () => {
    const services = await launchWithRenderError();
    await advanceTime(services, 4 * MINUTE_MS);

    await press("Try again");

    expect(screen.getByText("10:30")).toBeOnTheScreen();
  });

  it("lets the user end the session, which lifts its shield", async () => {
    const { shield } = await launchWithRenderError();

    await press("End early");
    await press("End hike");

    expect(await screen.findByRole("button", { name: "Change setup" })).toBeOnTheScreen();
    expect(shield.isShielding()).toBe(false);
  });

  it("lets the user skip Recap, and keeps the completed session", async () => {
    const services = await launchWithRenderError();
    await advanceTime(services, 15 * MINUTE_MS);

    await press("Go to Home");

    expect(await screen.findByRole("button", { name: /50 minutes today/ })).toBeOnTheScreen();
  });

  it("lets the user export history", async () => {
    const { files } = await launchWithRenderError();

    await press("Save a backup");

    expect(JSON.parse(files.state.sharedFile.contents).sessions).toHaveLength(15);
  });

  it("lets the session complete behind the recovery screen", async () => {
    const services = await launchWithRenderError();
    await advanceTime(services, 15 * MINUTE_MS);

    await press("Try again");

    expect(screen.getByText("Hike complete")).toBeOnTheScreen();
  });
});

describe("an error while the listeners start", () => {
  const seed = ({ keepAwake }) =>
    jest.spyOn(keepAwake, "setEnabled").mockImplementationOnce(throwError);

  it("opens Home after a retry", async () => {
    await launchApp({ seed });

    await press("Try again");

    expect(screen.getByRole("heading", { name: "Valley View Loop" })).toBeOnTheScreen();
  });

  it("leaves no listener that writes", async () => {
    const services = await launchApp({ scenario: "session-running", seed });
    services.storage.writes.length = 0;

    await advanceTime(services, 15 * MINUTE_MS);

    expect(services.storage.writes).toEqual([]);
  });
});
