import { useEffect, useState } from "react";
import { DevSettings, Modal } from "react-native";
import { DevApp } from "./DevApp";
import { DevEnvironment } from "./DevEnvironment";
import { DevPanel } from "./panel/DevPanel";
import { SIMULATOR_NPS_PORT } from "./simulatorNpsPort";

const environment = new DevEnvironment(`http://127.0.0.1:${SIMULATOR_NPS_PORT}`);

/** The dev app in the iOS simulator. React Native's Dev Menu opens the dev panel. */
export function SimulatorApp() {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  useEffect(() => DevSettings.addMenuItem("Dev panel", () => setIsPanelOpen(true)), []);
  return (
    <>
      <DevApp environment={environment} />
      <Modal
        visible={isPanelOpen}
        animationType="slide"
        presentationStyle="pageSheet"
        allowSwipeDismissal
        onRequestClose={() => setIsPanelOpen(false)}>
        <DevPanel environment={environment} />
      </Modal>
    </>
  );
}
