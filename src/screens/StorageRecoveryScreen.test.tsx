import { screen } from "@testing-library/react-native";
import { launchApp, press } from "../../test/support/launchApp";

const HISTORY_KEY = "persist:history";

async function confirmContinuation() {
  await press("Continue");
  await press("Continue with what’s left");
}

describe("unavailable storage", () => {
  it("names the data that did not load", async () => {
    await launchApp({ scenario: "storage-unavailable" });

    expect(screen.getByText(/couldn’t open your current hike, hike history/)).toBeOnTheScreen();
  });

  it("hides the launch screen", async () => {
    const { system } = await launchApp({ scenario: "storage-unavailable" });

    expect(system.state.isLaunchScreenVisible).toBe(false);
  });

  it("opens the saved trail after a retry", async () => {
    const { storage } = await launchApp({ scenario: "storage-unavailable" });
    storage.setState({ failsToRead: false });

    await press("Try again");

    expect(screen.getByRole("heading", { name: "Four Mile Trail" })).toBeOnTheScreen();
  });

  it("ignores a second retry while the first one reads", async () => {
    const { storage } = await launchApp({ scenario: "storage-unavailable" });
    const getItem = jest.spyOn(storage, "getItem").mockReturnValue(new Promise(() => {}));

    await press("Try again");
    await press("Try again");

    expect(getItem.mock.calls.filter(([key]) => key === HISTORY_KEY)).toHaveLength(1);
  });
});

describe("data of a newer version", () => {
  it("asks for an update", async () => {
    await launchApp({ scenario: "storage-newer-version" });

    expect(screen.getByText(/saved your hike history. Update the app/)).toBeOnTheScreen();
  });

  it("offers no way to replace it, even beside corrupt data", async () => {
    const seed = ({ storage }) => storage.items.set("persist:settings", "{");

    await launchApp({ scenario: "storage-newer-version", seed });

    expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
  });
});

describe("corrupt data", () => {
  it("names each affected part", async () => {
    await launchApp({ scenario: "storage-corrupt-and-full" });

    expect(screen.getByText(/your hike history, last setup and settings\./)).toBeOnTheScreen();
  });

  it("saves a copy of the exact text", async () => {
    const { files, storage } = await launchApp({ scenario: "storage-corrupt" });

    await press("Save a copy");

    expect(JSON.parse(files.state.sharedFile.contents)).toEqual({
      history: storage.items.get(HISTORY_KEY),
    });
  });

  it("says when the copy was not saved", async () => {
    const { files } = await launchApp({ scenario: "storage-corrupt" });
    files.setState({ failsToShare: true });

    await press("Save a copy");

    expect(screen.getByText(/The copy wasn’t saved/)).toBeOnTheScreen();
  });

  it("states how many hikes stay before it continues", async () => {
    await launchApp({ scenario: "storage-corrupt" });

    await press("Continue");

    expect(screen.getByText(/^14 hikes can be read/)).toBeOnTheScreen();
  });

  it("writes nothing if the confirmation is cancelled", async () => {
    const { storage } = await launchApp({ scenario: "storage-corrupt" });

    await press("Continue");
    await press("Cancel");

    expect(storage.writes).toEqual([]);
  });

  it("continues to Home with the valid sessions", async () => {
    const { storage } = await launchApp({ scenario: "storage-corrupt" });

    await confirmContinuation();

    expect(await screen.findByRole("heading", { name: "Four Mile Trail" })).toBeOnTheScreen();
    expect(JSON.parse(storage.items.get(HISTORY_KEY)).state.sessions).toHaveLength(14);
  });

  it("says when continuing failed", async () => {
    await launchApp({ scenario: "storage-corrupt-and-full" });

    await confirmContinuation();

    expect(screen.getByText(/That didn’t finish, and nothing was lost/)).toBeOnTheScreen();
  });

  it("continues on a second attempt once the storage has room", async () => {
    const { storage } = await launchApp({ scenario: "storage-corrupt" });
    storage.setState({ failsToWrite: true });
    await confirmContinuation();
    storage.setState({ failsToWrite: false });

    await confirmContinuation();

    expect(await screen.findByRole("heading", { name: "Four Mile Trail" })).toBeOnTheScreen();
  });
});
