import * as z from "zod/mini";
import { historySchema } from "../../types/history";
import { activeSessionStateSchema } from "../activeSession/activeSessionSlice";
import { catalogStateSchema } from "../catalog/catalogSlice";
import { entitlementSchema } from "../entitlement/entitlementSlice";
import { lastSetupSchema } from "../lastSetup/lastSetupSlice";
import { settingsSchema } from "../settings/settingsSlice";
import type { RootState } from "../storeTypes";
import type { Migration } from "./migrations";

export const STORED_SLICE_NAMES = [
  "activeSession",
  "history",
  "lastSetup",
  "entitlement",
  "settings",
  "catalog",
] as const;
export type StoredSliceName = (typeof STORED_SLICE_NAMES)[number];

interface StoredFormat<State> {
  schema: z.ZodMiniType<State, State>;
  /** Oldest first. Append only: the index of a migration determines its version. */
  migrations: Migration[];
}

/**
 * A change to a schema needs a migration: see docs/data-formats.md. The schemas of the two large
 * slices are compiled, since interpreting them would take most of a launch.
 */
export const STORED_FORMATS: { [Name in StoredSliceName]: StoredFormat<RootState[Name]> } = {
  activeSession: { schema: activeSessionStateSchema, migrations: [] },
  history: { schema: z.compile(historySchema), migrations: [] },
  lastSetup: { schema: lastSetupSchema, migrations: [] },
  entitlement: { schema: entitlementSchema, migrations: [] },
  settings: { schema: settingsSchema, migrations: [] },
  catalog: { schema: z.compile(catalogStateSchema), migrations: [] },
};

export function getStorageKey(sliceName: StoredSliceName): string {
  return `persist:${sliceName}`;
}
