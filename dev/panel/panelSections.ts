import { DAY_MS } from "../../src/domain/calendar/localDate";
import { formatCountdown } from "../../src/helpers/formatTime";
import type { DevEnvironment } from "../DevEnvironment";
import type { ObservableFake } from "../fakes/ObservableFake";

export interface PanelControl {
  label: string;
  isOn?: boolean;
  onPress: () => void;
}

interface PanelSection {
  title: string;
  /** What the stand-in holds now. */
  status?: string;
  controls: PanelControl[];
}

/** Returns a control that switches `field` between `onValue` and `offValue`. */
function createToggle<State, Field extends keyof State>(
  label: string,
  fake: Pick<ObservableFake<State>, "state" | "setState">,
  field: Field,
  [onValue, offValue]: [State[Field], State[Field]],
): PanelControl {
  const isOn = fake.state[field] === onValue;
  const changes: Partial<State> = {};
  changes[field] = isOn ? offValue : onValue;
  return { label, isOn, onPress: () => fake.setState(changes) };
}

function formatClockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString();
}

export function getPanelSections(environment: DevEnvironment): PanelSection[] {
  const { billing, clock, connectivity, files, haptics, keepAwake } = environment.services;
  const { liveActivity, notifier, shield, soundPlayer, storage, system } = environment.services;
  const npsServer = {
    state: environment.state.npsSwitches,
    setState: environment.changeNpsSwitches.bind(environment),
  };
  const isInBackground = system.state.activity !== "active";
  const { request } = shield.state;
  const { content } = liveActivity.state;
  return [
    {
      title: "Time and life cycle",
      status: new Date(clock.getNowMs()).toLocaleString(),
      controls: [
        { label: "Skip 1 min", onPress: () => clock.skip(60_000) },
        { label: "Skip 5 min", onPress: () => clock.skip(5 * 60_000) },
        { label: "Skip 25 min", onPress: () => clock.skip(25 * 60_000) },
        { label: "Skip 1 day", onPress: () => clock.skip(DAY_MS) },
        { label: "Relaunch", onPress: () => environment.relaunch() },
        {
          label: "In background",
          isOn: isInBackground,
          onPress: () => system.changeActivity(isInBackground ? "active" : "background"),
        },
      ],
    },
    {
      title: "Network",
      controls: [
        createToggle("Device offline", connectivity, "isOnline", [false, true]),
        createToggle("NPS unreachable", npsServer, "isOffline", [true, false]),
        createToggle("Delay 3 s", npsServer, "delayMs", [3000, 0]),
        createToggle("Delay 12 s", npsServer, "delayMs", [12_000, 0]),
        ...[403, 429, 503].map(status =>
          createToggle(`HTTP ${status}`, npsServer, "errorStatus", [status, null]),
        ),
      ],
    },
    {
      title: "App Store",
      status: `Plan: ${billing.state.entitlement.productId ?? "none"}`,
      controls: [
        { label: "Grant plan", onPress: () => billing.approvePurchase() },
        { label: "Expire plan", onPress: () => billing.expireSubscription() },
        ...(["pending", "cancelled", "failed"] as const).map(result =>
          createToggle(`Purchase ${result}`, billing, "purchaseResult", [result, "purchased"]),
        ),
        createToggle("No trial", billing, "isEligibleForTrial", [false, true]),
        createToggle("No plans", billing, "hasPlans", [false, true]),
        createToggle("Store slow", billing, "delayMs", [5000, 0]),
        createToggle("Store offline", billing, "isOffline", [true, false]),
      ],
    },
    {
      title: "Shield",
      status:
        request && shield.isShielding()
          ? `${shield.state.applicationCount} apps until ${request.expiresAtMs ? formatClockTime(request.expiresAtMs) : "the pause ends"}`
          : `Off, with ${shield.state.applicationCount} apps chosen`,
      controls: [
        ...(["checking", "notDetermined", "denied", "approved"] as const).map(authorization => ({
          label: authorization,
          isOn: shield.state.authorization === authorization,
          onPress: () => shield.changeAuthorization(authorization),
        })),
        createToggle("Prompt is denied", shield, "promptResult", ["denied", "approved"]),
        createToggle("Picker gives 0", shield, "pickerApplicationCount", [0, 6]),
        createToggle("Picker gives 51", shield, "pickerApplicationCount", [51, 6]),
        createToggle("Prompt fails", shield, "failsToAuthorize", [true, false]),
        createToggle("Picker fails", shield, "failsToPresentPicker", [true, false]),
        createToggle("Shield fails", shield, "failsToApply", [true, false]),
      ],
    },
    {
      title: "Live Activity",
      status: content
        ? `${content.trailName}, ${content.percentDone}% at ${formatClockTime(content.updatedAtMs)}, ` +
          (content.endsAtMs
            ? `ends ${formatClockTime(content.endsAtMs)}`
            : `paused at ${formatCountdown(content.plannedSec - content.focusedSec)}`)
        : "None",
      controls: [
        createToggle("Disabled", liveActivity, "isEnabled", [false, true]),
        createToggle("Activity fails", liveActivity, "failsToShow", [true, false]),
      ],
    },
    {
      title: "Notifications",
      status:
        notifier.state.notifications
          .map(({ title, fireAtMs }) => `${title} at ${formatClockTime(fireAtMs)}`)
          .join("; ") || "None",
      controls: [
        createToggle("Not allowed", notifier, "permission", ["denied", "granted"]),
        createToggle("Scheduling fails", notifier, "failsToSchedule", [true, false]),
      ],
    },
    {
      title: "Audio",
      status: `Playing: ${soundPlayer.state.playingSoundId ?? "nothing"}`,
      controls: [
        createToggle("Silent mode", soundPlayer, "isSilentMode", [true, false]),
        createToggle("File fails", soundPlayer, "failsToLoad", [true, false]),
        { label: "Unplug", onPress: () => soundPlayer.emit({ type: "outputDisconnected" }) },
        { label: "Call begins", onPress: () => soundPlayer.emit({ type: "interruptionBegan" }) },
        {
          label: "Call ends",
          onPress: () => soundPlayer.emit({ type: "interruptionEnded", shouldResume: true }),
        },
      ],
    },
    {
      title: "Device",
      status: [
        `Screen kept awake: ${keepAwake.state.isEnabled}`,
        `haptic: ${haptics.state.lastKind ?? "none"}`,
        `opened: ${system.state.openedUrl ?? "nothing"}`,
        `shared: ${files.state.sharedFile?.name ?? "nothing"}`,
      ].join("; "),
      controls: [
        {
          label: "Reduce Motion",
          isOn: system.state.isReduceMotionEnabled,
          onPress: () => system.changeReduceMotion(!system.state.isReduceMotionEnabled),
        },
        createToggle("Reads fail", storage, "failsToRead", [true, false]),
        createToggle("Writes fail", storage, "failsToWrite", [true, false]),
        createToggle("Sharing fails", files, "failsToShare", [true, false]),
      ],
    },
  ];
}
