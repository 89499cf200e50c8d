import { render, screen } from "@testing-library/react-native";
import { SwitchRow } from "./SwitchRow";

it("labels the native switch with the prop that iOS reads", () => {
  render(<SwitchRow icon="volume-off" title="Mute" value onChange={jest.fn()} />);

  expect(screen.getByRole("switch")).toHaveProp("accessibilityLabel", "Mute");
});
