import { screen } from "@testing-library/react-native";
import { seedState } from "../../dev/scenarios/seedState";
import { launchApp, press } from "../support/launchApp";

const HIDDEN = { includeHiddenElements: true };

async function launchWithMotion({ systemReduces, setting }) {
  await launchApp({
    seed(services) {
      services.system.setState({ isReduceMotionEnabled: systemReduces });
      seedState(services, { settings: { reduceMotion: setting } });
    },
  });
}

/** Returns the name of the interpolator that animates the top card of the stack. */
function getTopCardInterpolatorName(): string {
  const cards = screen.UNSAFE_root.findAll(
    ({ props }) => "styleInterpolator" in props && "gesture" in props,
  );
  return cards.at(-1).props.styleInterpolator.name;
}

describe.each([
  { systemReduces: true, setting: "system" },
  { systemReduces: false, setting: "on" },
])("with motion reduced by %j", motion => {
  beforeEach(() => launchWithMotion(motion));

  it("shows a static hiker", async () => {
    await press("Start");

    expect(screen.getAllByTestId("hiker-static", HIDDEN)).not.toHaveLength(0);
    expect(screen.queryByTestId("hiker-walking", HIDDEN)).toBeNull();
  });

  it("fades to a pushed screen", async () => {
    await press("Change setup");

    expect(getTopCardInterpolatorName()).toMatch(/fade/i);
  });
});

describe("with the system's Reduce Motion overridden", () => {
  beforeEach(() => launchWithMotion({ systemReduces: true, setting: "off" }));

  it("shows a walking hiker", async () => {
    await press("Start");

    expect(screen.getByTestId("hiker-walking", HIDDEN)).toBeOnTheScreen();
  });

  it("slides to a pushed screen", async () => {
    await press("Change setup");

    expect(getTopCardInterpolatorName()).toBe("forHorizontalIOS");
  });
});
