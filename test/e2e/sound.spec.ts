import { expect, test } from "@playwright/test";
import { openScenario, press, skipMinutes } from "../../scripts/browser/previewActions";
import { SOUND_NAMES } from "../../src/helpers/soundNames";

/** RMS levels. The quietest moment of any sound at the default volume is above the first. */
const AUDIBLE_LEVEL = 0.002;
const SILENT_LEVEL = 0.0001;

test.beforeEach(async ({ page }) => {
  // Sends a copy of everything that reaches the speakers to an analyser.
  await page.addInitScript(() => {
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (destination) {
      if (destination instanceof AudioDestinationNode) {
        window.outputAnalyser ??= new AnalyserNode(this.context);
        connect.call(this, window.outputAnalyser);
      }
      return connect.call(this, destination);
    };
  });
});

function measureOutputLevel(page) {
  return page.evaluate(() => {
    const samples = new Float32Array(2048);
    window.outputAnalyser?.getFloatTimeDomainData(samples);
    return Math.hypot(...samples) / Math.sqrt(samples.length);
  });
}

const pollOutputLevel = page => expect.poll(() => measureOutputLevel(page), { intervals: [100] });
const expectSound = page => pollOutputLevel(page).toBeGreaterThan(AUDIBLE_LEVEL);
const expectSilence = page => pollOutputLevel(page).toBeLessThan(SILENT_LEVEL);

async function openPicker(page) {
  await openScenario(page, "free-user");
  await press(page, "Change setup");
  await press(page, /^Alpine creek, Volume/);
}

async function startHike(page) {
  await openScenario(page, "subscriber");
  await press(page, "Start");
  await expectSound(page);
}

test("each preview is audible until it is stopped", async ({ page }) => {
  await openPicker(page);

  for (const name of Object.values(SOUND_NAMES)) {
    await press(page, `Preview ${name}`);
    await expectSound(page);
    await press(page, `Stop preview of ${name}`);
    await expectSilence(page);
  }
});

test("the sound follows pause and resume, and stops at the end", async ({ page }) => {
  await startHike(page);

  await press(page, "Pause");
  await expectSilence(page);
  await press(page, "Resume");
  await expectSound(page);
  await skipMinutes(page, 25);
  await expectSilence(page);
});

test("dragging the slider to 0 silences the sound and survives a reload", async ({ page }) => {
  await startHike(page);
  await press(page, "Sound, Alpine creek");

  await page.getByRole("slider", { name: "Volume" }).hover();
  await page.mouse.down();
  await page.mouse.move(1, 700, { steps: 5 });
  await expectSilence(page);
  await page.mouse.up();
  await press(page, "Done");
  await expect(page.getByRole("slider")).toBeHidden();

  await page.reload();
  await press(page, "Sound, Alpine creek");
  await expect(page.getByText("0%", { exact: true }).last()).toBeVisible();
});

test("after a reload the sound returns with the first gesture", async ({ page }) => {
  await startHike(page);

  await page.reload();
  await page.getByRole("timer").click();

  await expectSound(page);
});

test("a file that cannot be fetched is reported and the session goes on", async ({ page }) => {
  await page.route("**/sounds/*.wav", route => route.fulfill({ status: 404 }));

  await openScenario(page, "session-running");

  await expect(page.getByText("Alpine creek couldn’t be played.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
});
