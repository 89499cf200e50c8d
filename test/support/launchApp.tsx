import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppRoot } from "../../src/app/AppRoot";
import {
  createTestServices,
  flushAsyncWork,
  type TestOptions,
  type TestServices,
} from "./testServices";

/** Covers a transition of React Navigation, whose native animation is mocked to take 16 ms. */
const TRANSITION_MS = 60;

/** Runs `change` inside `act`, and waits for the work that it starts. */
export async function applyChange(change: () => unknown = () => {}): Promise<void> {
  await act(async () => void change());
  await act(flushAsyncWork);
}

/** Renders the whole app over fakes, and returns them. */
export async function launchApp(options?: TestOptions): Promise<TestServices> {
  const services = createTestServices(options);
  await relaunchApp(services);
  return services;
}

/** Renders the app over the fakes of an earlier launch, after `terminateApp`. */
export async function relaunchApp(services: TestServices): Promise<void> {
  render(<AppRoot services={services} />);
  await applyChange();
}

export async function terminateApp(services: TestServices): Promise<void> {
  screen.unmount();
  await flushAsyncWork();
  services.clock.clearTimers();
  await services.soundPlayer.stop();
}

/** Lets `durationMs` pass with the app in its current state, running every timer. */
export function advanceTime(services: TestServices, durationMs: number): Promise<void> {
  return applyChange(() => services.clock.advance(durationMs));
}

export async function press(name: string | RegExp, role = "button"): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await applyChange(() => fireEvent.press(control));
  await act(() => new Promise(resolve => setTimeout(resolve, TRANSITION_MS)));
}

export function typeText(label: string, text: string): Promise<void> {
  return applyChange(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
