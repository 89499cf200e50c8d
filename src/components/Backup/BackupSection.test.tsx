import { screen } from "@testing-library/react-native";
import { openJourney } from "../../../test/support/journeyActions";
import {
  applyChange,
  launchApp,
  press,
  relaunchApp,
  terminateApp,
  typeText,
} from "../../../test/support/launchApp";

async function launchSettings(scenario) {
  const services = await launchApp({ scenario });
  await press("Settings");
  return services;
}

async function importBackup() {
  await press(/^Import journey/);
  await press("Import");
}

const getStoredHistory = services => services.storage.items.get("persist:history");

/** Returns what VoiceOver reads in each section of Journey, and ends on Home. */
async function readJourney() {
  const labels = [];
  for (const section of ["Overview", "Trails", "History"]) {
    await openJourney(section);
    const elements = screen.getAllByLabelText(/,/);
    labels.push(...elements.map(({ props }) => props["aria-label"] ?? props.accessibilityLabel));
  }
  await press("Home");
  return labels;
}

it("gives back the same journey after export, reset and import", async () => {
  const services = await launchApp({ scenario: "regular-hiker" });
  const expectedLabels = await readJourney();
  expect(expectedLabels).toContain("Park stamps, 3 parks");
  await press("Settings");
  await press(/^Export journey/);
  await press(/^Reset all progress/);
  await typeText("Type RESET to confirm", "RESET");
  await press("Reset progress");
  expect(JSON.parse(getStoredHistory(services)).state.sessions).toEqual([]);

  services.files.setState({ fileToPick: services.files.state.sharedFile });
  await importBackup();
  await terminateApp(services);
  await relaunchApp(services);

  expect(await readJourney()).toEqual(expectedLabels);
});

describe("export", () => {
  it.each([
    [/^Export journey/, "focus-timer-trails-2027-01-11.json", '{\n  "format"'],
    [/^Export history/, "focus-timer-trails-2027-01-11.csv", "\uFEFFDate,"],
  ])("%s shares %s", async (rowName, name, prefix) => {
    const { files } = await launchSettings("regular-hiker");

    await press(rowName);

    expect(files.state.sharedFile.name).toBe(name);
    expect(files.state.sharedFile.contents.slice(0, prefix.length)).toBe(prefix);
    expect(screen.getByText("Your file was exported.")).toBeOnTheScreen();
  });

  it("is unavailable with no history", async () => {
    await launchSettings("subscriber");

    expect(screen.getByRole("button", { name: /^Export journey/ })).toBeDisabled();
    expect(screen.getByRole("button", { name: /^Export history/ })).toBeDisabled();
  });

  it("reports a failure", async () => {
    await launchSettings("backup-export-fails");

    await press(/^Export journey/);

    expect(screen.getByText(/^The export didn’t work/)).toBeOnTheScreen();
  });

  it("disables the rows while the share sheet is open, and is silent on cancel", async () => {
    const { files } = await launchSettings("regular-hiker");
    let closeShareSheet;
    files.shareTextFile = () => new Promise(resolve => (closeShareSheet = resolve));

    await press(/^Export journey/);
    expect(screen.getByRole("button", { name: /^Import journey/ })).toBeDisabled();

    await applyChange(() => closeShareSheet("cancelled"));
    expect(screen.getByRole("button", { name: /^Import journey/ })).toBeEnabled();
    expect(screen.queryByText(/exported|didn’t work/)).toBeNull();
  });
});

describe("import", () => {
  it("shows what it will add, and changes nothing on cancel", async () => {
    const services = await launchSettings("backup-to-import");

    await press(/^Import journey/);
    for (const addition of [
      "2 new hikes",
      "5.00 mi and 2 h of focus",
      "Progress on 1 trail",
      "1 trail finish",
      "2 milestones",
      "1 park stamp",
    ]) {
      expect(screen.getByText(addition)).toBeOnTheScreen();
    }
    await press("Cancel");

    expect(getStoredHistory(services)).toBeUndefined();
  });

  it("finds nothing new in a backup that it has imported", async () => {
    await launchSettings("backup-to-import");
    await importBackup();
    expect(screen.getByText("Import complete: 2 hikes added.")).toBeOnTheScreen();

    await press(/^Import journey/);

    expect(screen.getByText(/^Nothing new/)).toBeOnTheScreen();
  });

  it("leaves the free hike available", async () => {
    const { fileToPick } = (await launchApp({ scenario: "backup-to-import" })).files.state;
    screen.unmount();
    const { files, storage } = await launchSettings("free-user");
    files.setState({ fileToPick });

    await importBackup();

    expect(screen.getByText(/^Import complete/)).toBeOnTheScreen();
    expect(storage.items.get("persist:entitlement") ?? "").not.toContain("true");
  });

  it("reports success only once the history is saved", async () => {
    const { storage } = await launchSettings("backup-import-unsaved");
    await importBackup();
    expect(screen.getByText(/^The import isn’t saved yet/)).toBeOnTheScreen();

    storage.setState({ failsToWrite: false });
    await press("Save again");

    expect(screen.getByText("Import complete: 2 hikes added.")).toBeOnTheScreen();
  });

  it.each([
    ["backup-truncated", /cut off before its end/],
    ["backup-foreign", /isn’t a Focus Timer Trails backup/],
    ["backup-newer-version", /from a newer version/],
    ["backup-damaged", /damaged: hike 1 has not ended/],
    ["backup-too-large", /over 50 MB/],
  ])("refuses %s with its reason", async (scenario, reason) => {
    const services = await launchSettings(scenario);

    await press(/^Import journey/);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getStoredHistory(services)).toBeUndefined();
  });

  it("reports a file that cannot be read", async () => {
    const { files } = await launchSettings("subscriber");
    const readText = () => Promise.reject(new Error("Invalid UTF-8"));
    files.pickFile = async () => ({ name: "backup.json", sizeBytes: 1, readText });

    await press(/^Import journey/);

    expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  });
});
