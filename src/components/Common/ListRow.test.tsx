import { render, screen } from "@testing-library/react-native";
import { ListRow } from "./ListRow";

it("exposes a loading row as busy", () => {
  render(<ListRow title="Restore purchases" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Restore purchases" })).toBeBusy();
});
