import { memo, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";
import type { Paint } from "../../types/scene";
import type { Drawing } from "./composition";
import { formatViewBox, getGradient, getPathData } from "./svgAttributes";

function renderGradient(paint: Paint, id: string) {
  if (paint.kind === "solid") {
    return null;
  }
  const Gradient = paint.kind === "radial" ? RadialGradient : LinearGradient;
  const { attributes, stops } = getGradient(paint);
  return (
    <Gradient key={id} id={id} gradientUnits="userSpaceOnUse" {...attributes}>
      {stops.map(stop => (
        <Stop key={stop.offset} {...stop} />
      ))}
    </Gradient>
  );
}

/** Covers its parent with `layers`, one path each. */
export const Artwork = memo(function Artwork({ viewBox, layers }: Drawing) {
  const idPrefix = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={formatViewBox(viewBox)}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}>
      {layers.some(({ paint }) => paint.kind !== "solid") && (
        <Defs>{layers.map(({ paint }, index) => renderGradient(paint, idPrefix + index))}</Defs>
      )}
      {layers.map(({ shape, paint }, index) => (
        <Path
          key={index}
          d={getPathData(shape)}
          fill={paint.kind === "solid" ? paint.color : `url(#${idPrefix}${index})`}
        />
      ))}
    </Svg>
  );
});
