import type { ShieldSelection } from "../types/shield";

function groupThousands(numberText: string): string {
  return numberText.replace(/\B(?=(\d{3})+(\.|$))/g, ",");
}

/** "1,250" */
export function formatInteger(value: number): string {
  return groupThousands(String(Math.round(value)));
}

/** "1 hike", "2 hikes" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "1.04". A distance above zero never shows as "0.00". */
export function formatMiles(distanceMiles: number): string {
  return groupThousands((distanceMiles > 0 ? Math.max(distanceMiles, 0.01) : 0).toFixed(2));
}

/** "20.8" for a `fraction` of 0.208. Only a fraction of 1 shows as "100". */
export function formatTrailPercent(fraction: number): string {
  return fraction >= 1 ? "100" : Math.min(fraction * 100, 99.9).toFixed(1);
}

/** "6 apps", "2 apps, 1 category" */
export function formatShieldSelection(selection: ShieldSelection): string {
  return [
    selection.applicationCount > 0 && formatCount(selection.applicationCount, "app"),
    selection.categoryCount > 0 && formatCount(selection.categoryCount, "category", "categories"),
    selection.webDomainCount > 0 && formatCount(selection.webDomainCount, "website"),
  ]
    .filter(Boolean)
    .join(", ");
}
