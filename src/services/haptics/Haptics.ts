export type HapticKind = "selection" | "impact" | "success" | "warning";

export interface Haptics {
  play(kind: HapticKind): void;
}
