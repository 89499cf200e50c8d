import { openTestStore } from "../../../test/support/openTestStore";
import { appearanceChanged } from "../settings/settingsSlice";

it("passes the chosen appearance to the system", async () => {
  const { store, services } = await openTestStore();

  store.dispatch(appearanceChanged("light"));

  expect(services.system.state.appearance).toBe("light");
});
