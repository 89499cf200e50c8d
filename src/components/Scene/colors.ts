import type { HexColor, Paint } from "../../types/scene";

/** Returns red, green, blue and alpha, each from 0 to 255. */
function parseColor(color: HexColor): number[] {
  return [1, 3, 5, 7].map(index => parseInt(color.slice(index, index + 2) || "FF", 16));
}

function formatColor(channels: number[]): HexColor {
  return `#${channels.map(value => Math.round(value).toString(16).padStart(2, "0")).join("")}`;
}

export function getOpacity(color: HexColor): number {
  return (parseColor(color)[3] ?? 255) / 255;
}

export function removeOpacity(color: HexColor): HexColor {
  return `#${color.slice(1, 7)}`;
}

export function setOpacity(color: HexColor, opacity: number): HexColor {
  return formatColor([...parseColor(color).slice(0, 3), opacity * 255]);
}

/** Interpolates every channel, including alpha; `ratio` 0 returns `from`. */
export function mixColors(from: HexColor, to: HexColor, ratio: number): HexColor {
  const target = parseColor(to);
  return formatColor(
    parseColor(from).map((value, index) => value + ((target[index] ?? value) - value) * ratio),
  );
}

/** Returns the Euclidean distance between two colors, including alpha. */
export function getColorDistance(from: HexColor, to: HexColor): number {
  const target = parseColor(to);
  return Math.hypot(...parseColor(from).map((value, index) => value - (target[index] ?? value)));
}

/** Composites `color` over the opaque `backdrop`. */
export function compositeColors(backdrop: HexColor, color: HexColor): HexColor {
  return mixColors(backdrop, removeOpacity(color), getOpacity(color));
}

/** Returns the WCAG contrast ratio of white text on the opaque `color`. */
export function getWhiteContrast(color: HexColor): number {
  const [red = 0, green = 0, blue = 0] = parseColor(color).map(value =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

/** Returns the color of `paint` at `y`. For a radial paint, `x` defaults to its center. */
export function getPaintColor(paint: Paint, y: number, x?: number): HexColor {
  if (paint.kind === "solid") {
    return paint.color;
  }
  if (paint.kind === "radial") {
    const [centerX, centerY] = paint.center;
    const ratio = Math.hypot((x ?? centerX) - centerX, y - centerY) / paint.radius;
    return setOpacity(paint.color, getOpacity(paint.color) * Math.max(0, 1 - ratio));
  }
  let previous = paint.stops[0];
  for (const stop of paint.stops.slice(1)) {
    if (y < stop.y) {
      const ratio = Math.max(0, y - previous.y) / (stop.y - previous.y);
      return mixColors(previous.color, stop.color, ratio);
    }
    previous = stop;
  }
  return previous.color;
}
