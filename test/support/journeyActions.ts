import { fireEvent, screen } from "@testing-library/react-native";
import { applyChange, press } from "./launchApp";

/** Opens a section of Journey from any tab. */
export async function openJourney(section: "Overview" | "Trails" | "History"): Promise<void> {
  // By role, the name also matches the Journey card of Home.
  await applyChange(() => fireEvent.press(screen.getByLabelText("Journey")));
  await press(section, "radio");
}

/** Opens the confirmation for a row of History through its VoiceOver action. */
export function requestDeletion(rowLabel: RegExp): Promise<void> {
  const row = screen.getByLabelText(rowLabel);
  return applyChange(() =>
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } }),
  );
}

export async function deleteHike(rowLabel: RegExp): Promise<void> {
  await openJourney("History");
  await requestDeletion(rowLabel);
  await press("Delete hike");
}
