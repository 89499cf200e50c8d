import type * as z from "zod/mini";
import { historySchema } from "../../types/history";
import { activeSessionStateSchema } from "../activeSession/activeSessionSlice";
import { catalogStateSchema } from "../catalog/catalogSlice";
import { entitlementSchema } from "../entitlement/entitlementSlice";
import { lastSetupSchema } from "../lastSetup/lastSetupSlice";
import { settingsSchema } from "../settings/settingsSlice";
import type { RootState } from "../storeTypes";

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
  version: number;
  schema: z.ZodMiniType<State>;
}

/** A change to a schema needs a new version and a migration: see docs/data-formats.md. */
export const STORED_FORMATS: { [Name in StoredSliceName]: StoredFormat<RootState[Name]> } = {
  activeSession: { version: 1, schema: activeSessionStateSchema },
  history: { version: 1, schema: historySchema },
  lastSetup: { version: 1, schema: lastSetupSchema },
  entitlement: { version: 1, schema: entitlementSchema },
  settings: { version: 1, schema: settingsSchema },
  catalog: { version: 1, schema: catalogStateSchema },
};

export function getStorageKey(sliceName: StoredSliceName): string {
  return `persist:${sliceName}`;
}
