import type { RouteLayout } from "../../domain/route/routeLayout";

/** Returns the `Path` props that trace `layout` as an unfilled line. */
export function getRouteStrokeProps({ points }: RouteLayout) {
  return {
    d: `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`,
    fill: "none",
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
}
