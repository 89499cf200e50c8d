import { activeSessionSlice } from "./activeSession/activeSessionSlice";
import { catalogRequestsSlice } from "./catalog/catalogRequestsSlice";
import { catalogSlice } from "./catalog/catalogSlice";
import { deviceSlice } from "./device/deviceSlice";
import { entitlementSlice } from "./entitlement/entitlementSlice";
import { historySlice } from "./history/historySlice";
import { lastSetupSlice } from "./lastSetup/lastSetupSlice";
import { purchaseSlice } from "./purchase/purchaseSlice";
import { settingsSlice } from "./settings/settingsSlice";
import { soundSlice } from "./sound/soundSlice";
import { statusSlice } from "./status/statusSlice";

/** `persistence/storedSlices.ts` lists the ones that are stored. */
export const sliceReducers = {
  activeSession: activeSessionSlice.reducer,
  catalog: catalogSlice.reducer,
  catalogRequests: catalogRequestsSlice.reducer,
  device: deviceSlice.reducer,
  entitlement: entitlementSlice.reducer,
  history: historySlice.reducer,
  lastSetup: lastSetupSlice.reducer,
  purchase: purchaseSlice.reducer,
  settings: settingsSlice.reducer,
  sound: soundSlice.reducer,
  status: statusSlice.reducer,
};
