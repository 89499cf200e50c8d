import { render, screen } from "@testing-library/react-native";
import { getIllustratedParkIds } from "../../assets/scenes/getScene";
import { LivingScene } from "./LivingScene";
import { ParkScene } from "./ParkScene";
import { ParkThumbnail } from "./ParkThumbnail";

/** Counts every SVG element, including the root, definitions and gradient stops. */
function countSvgElements() {
  const svgNames = ["Svg", "Defs", "LinearGradient", "RadialGradient", "Path"];
  const elements = screen.UNSAFE_root.findAll(node => svgNames.includes(node.type.displayName));
  const stops = elements
    .filter(node => node.type.displayName.endsWith("Gradient"))
    .flatMap(node => node.props.children);
  expect(stops.length).toBeGreaterThan(0);
  return elements.length + stops.length;
}

describe.each([...getIllustratedParkIds(), "unknown"])("the scene of %s", parkId => {
  it("has at most 25 SVG elements as a thumbnail", () => {
    render(<ParkThumbnail parkId={parkId} />);

    expect(countSvgElements()).toBeLessThanOrEqual(25);
  });

  it("has at most 60 SVG elements at full size", () => {
    render(<ParkScene parkId={parkId} height={360} hiker="standing" />);

    expect(countSvgElements()).toBeLessThanOrEqual(60);
  });

  it("has at most 60 SVG elements when animated", () => {
    render(<LivingScene parkId={parkId} height={500} pose="resting" progress={1} />);

    expect(countSvgElements()).toBeLessThanOrEqual(60);
  });
});
