import { render, screen } from "@testing-library/react-native";
import { LinearGradient } from "react-native-svg";
import { ParkThumbnail } from "./ParkThumbnail";

it("gives each instance of a scene its own gradient ids", () => {
  render(
    <>
      <ParkThumbnail parkId="yose" />
      <ParkThumbnail parkId="yose" />
    </>,
  );

  const ids = screen.UNSAFE_getAllByType(LinearGradient).map(gradient => gradient.props.id);
  expect(new Set(ids).size).toBe(ids.length);
});
