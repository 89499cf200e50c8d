export function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Draws a four-pointed star for each `[x, y, radius]`. */
export function drawSparkles(...sparkles: [number, number, number][]): string {
  return sparkles
    .map(
      ([x, y, radius]) =>
        `M${x} ${y - radius}q0 ${radius} ${radius} ${radius}q${-radius} 0 ${-radius} ${radius}` +
        `q0 ${-radius} ${-radius} ${-radius}q${radius} 0 ${radius} ${-radius}Z`,
    )
    .join("");
}

/** The right half of a pine from tip to trunk, as `[x, y]` percentages of its height. */
const PINE_PROFILE = [
  [11, 27],
  [5, 26],
  [18, 55],
  [9, 53],
  [26, 86],
  [3, 84],
  [3, 100],
] as const;

/** Draws a pine for each `[x, baseY, height]`. */
export function drawPines(...pines: [number, number, number][]): string {
  return pines
    .map(([x, baseY, height]) => {
      const tipY = baseY - height;
      const drawSide = (direction: number) =>
        PINE_PROFILE.map(
          ([percentX, percentY]) =>
            `L${x + (direction * percentX * height) / 100} ${tipY + (percentY * height) / 100}`,
        );
      return `M${x} ${tipY}${drawSide(1).join("")}${drawSide(-1).reverse().join("")}Z`;
    })
    .join("");
}

/** Draws `rayCount` wedges that radiate from `(x, y)` past the edges of the view box. */
export function drawSunburst(x: number, y: number, rayCount: number): string {
  const getEdgePoint = (edgeIndex: number) => {
    const angleRad = (Math.PI * (edgeIndex - 0.5)) / rayCount;
    return `${Math.round(x + 200 * Math.sin(angleRad))} ${Math.round(y - 200 * Math.cos(angleRad))}`;
  };
  return Array.from(
    { length: rayCount },
    (_, index) => `M${x} ${y}L${getEdgePoint(2 * index)}L${getEdgePoint(2 * index + 1)}Z`,
  ).join("");
}
