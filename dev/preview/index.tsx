import { createRoot } from "react-dom/client";
import { Dimensions } from "react-native";
import { DevApp } from "../DevApp";
import type { DevEnvironment } from "../DevEnvironment";
import { DevPanel } from "../panel/DevPanel";
import { createBrowserEnvironment } from "./createBrowserEnvironment";

declare global {
  interface Window {
    /** Lets Playwright operate the stand-ins. */
    devEnvironment: DevEnvironment;
    /** Sets the `fontScale` that screens read when they mount. react-native-web fixes it at 1. */
    setFontScale: (fontScale: number) => void;
  }
}

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id "${id}"`);
  return element;
}

async function startPreview(): Promise<void> {
  const environment = createBrowserEnvironment();
  window.devEnvironment = environment;
  window.setFontScale = fontScale => Object.assign(Dimensions.get("window"), { fontScale });
  const scenarioName = new URLSearchParams(location.search).get("scenario");
  if (scenarioName === null) {
    // No change: the reply tells the panel how the server's switches are set.
    await environment.changeNpsSwitches({});
  } else {
    await environment.loadScenario(scenarioName);
    // A reload then keeps the state, and does not load the scenario again.
    history.replaceState(null, "", "/");
  }
  createRoot(getElement("root")).render(<DevApp environment={environment} />);
  if (document.documentElement.classList.contains("framed")) {
    createRoot(getElement("panel")).render(<DevPanel environment={environment} />);
  }
}

startPreview().catch((error: unknown) => {
  getElement("root").textContent = String(error);
  throw error;
});
