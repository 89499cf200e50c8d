import { fireEvent, screen } from "@testing-library/react-native";
import { MONTHLY_PRODUCT_ID, NO_ENTITLEMENT } from "../../dev/fakes/FakeBillingService";
import { advanceTime, applyChange, launchApp, press } from "../../test/support/launchApp";

async function openPaywall(scenario = "free-hike-used", seed = undefined) {
  const services = await launchApp({ scenario, seed });
  await press("Start");
  return services;
}

const queryPauseButton = () => screen.queryByRole("button", { name: "Pause" });

describe("the offer", () => {
  it("shows the store's prices, trial and renewal terms, with the yearly plan selected", async () => {
    await openPaywall();

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(
      "Yearly, $19.99 per year. 1 week free, then billed yearly",
    );
    expect(screen.getByText("1 week free, then $19.99 a year until you cancel.")).toBeOnTheScreen();
    expect(screen.getByText(/renews automatically unless you cancel/)).toBeOnTheScreen();
  });

  it("uses a localized price and trial as the store gives them", async () => {
    const freeTrial = { unit: "day", unitCount: 3 };
    await openPaywall("free-hike-used", ({ billing }) =>
      jest
        .spyOn(billing, "getPlans")
        .mockResolvedValue([
          { productId: "a", period: "month", displayPrice: "3,49 €", freeTrial },
        ]),
    );

    expect(
      screen.getByText("3 days free, then 3,49 € a month until you cancel."),
    ).toBeOnTheScreen();
  });

  it("mentions no trial to a user who is not eligible", async () => {
    await openPaywall("trial-not-eligible");

    expect(screen.getByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
    expect(screen.getByText("Renews at $19.99 a year until you cancel.")).toBeOnTheScreen();
    expect(screen.queryByText(/trial|week free/)).toBeNull();
  });

  it.each([true, false])("follows isFamilyShareable %s", async isFamilyShareable => {
    await openPaywall("free-hike-used", ({ billing }) => billing.setState({ isFamilyShareable }));

    expect(screen.queryByText("Share with your family") !== null).toBe(isFamilyShareable);
  });

  it("does not list shielding as a benefit", async () => {
    await openPaywall();

    expect(screen.getByText("Unlimited focus hikes")).toBeOnTheScreen();
    expect(screen.queryByText(/shield|block|screen time/i)).toBeNull();
  });

  it("tells a lapsed subscriber that the subscription has ended", async () => {
    await openPaywall("subscription-lapsed");

    expect(screen.getByText(/Your subscription has ended/)).toBeOnTheScreen();
  });

  it("shows no price until the plans have loaded", async () => {
    const services = await openPaywall("store-slow");
    await advanceTime(services, 3000);
    expect(screen.getByRole("progressbar", { name: "Loading plans" })).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();

    await advanceTime(services, 8000);

    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });

  it.each([
    ["store-offline", /App Store couldn.t be reached/],
    ["store-without-plans", /no plans to offer/],
  ])("explains %s and loads the plans on Try again", async (scenario, message) => {
    const { billing } = await openPaywall(scenario);
    expect(screen.getByText(message)).toBeOnTheScreen();

    billing.reset();
    await press("Try again");

    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });

  it("opens Apple's standard license agreement on Terms", async () => {
    const { system } = await openPaywall();

    await press("Terms");

    expect(system.state.openedUrl).toMatch(/^https:\/\/www\.apple\.com\/legal\/.*\/stdeula\/$/);
  });

  it("gives the address of the terms if the page fails to open", async () => {
    const { system } = await openPaywall();
    jest.spyOn(system, "openUrl").mockRejectedValue(new Error("openUrl failed"));

    await press("Terms");

    expect(screen.getByRole("alert")).toHaveTextContent(/read it at https:/);
  });

  it("opens the privacy page", async () => {
    await openPaywall();

    await press("Privacy");

    expect(screen.getByRole("heading", { name: "We collect nothing" })).toBeOnTheScreen();
  });
});

describe("a purchase", () => {
  it("buys the selected plan and starts the hike", async () => {
    const { billing } = await openPaywall();

    await press(/^Monthly/, "radio");
    await press("Start free trial");

    expect(billing.state.entitlement.productId).toBe(MONTHLY_PRODUCT_ID);
    expect(queryPauseButton()).toBeOnTheScreen();
  });

  it("buys once on a double tap, and is busy meanwhile", async () => {
    const { billing } = await openPaywall();
    billing.setState({ delayMs: 1000 });
    const purchase = jest.spyOn(billing, "purchase");
    const button = screen.getByRole("button", { name: "Start free trial" });

    await applyChange(() => [fireEvent.press(button), fireEvent.press(button)]);

    expect(purchase).toHaveBeenCalledTimes(1);
    expect(button).toBeBusy();
  });

  it.each([
    ["rejects", () => Promise.reject(new Error("getEntitlement failed"))],
    ["still reports no subscription", () => Promise.resolve(NO_ENTITLEMENT)],
    ["never settles", () => new Promise(() => {})],
  ])("starts the hike if getEntitlement then %s", async (_name, getEntitlement) => {
    const services = await openPaywall();
    jest.spyOn(services.billing, "getEntitlement").mockImplementation(getEntitlement);

    await press("Start free trial");
    await advanceTime(services, 3000);

    expect(queryPauseButton()).toBeOnTheScreen();
  });

  it.each([
    ["purchase-cancelled", /Purchase cancelled/],
    ["purchase-fails", /purchase didn.t go through/],
  ])("reports %s and can be tried again", async (scenario, message) => {
    const { billing } = await openPaywall(scenario);

    await press("Start free trial");
    expect(screen.getByText(message)).toBeOnTheScreen();

    billing.setState({ purchaseResult: "purchased" });
    await press("Start free trial");
    expect(queryPauseButton()).toBeOnTheScreen();
  });

  it("starts no hike if the paywall was closed before it went through", async () => {
    const services = await openPaywall();
    services.billing.setState({ delayMs: 1000 });
    await press("Start free trial");
    services.billing.setState({ delayMs: 0 });

    await press("Close");
    await advanceTime(services, 1000);
    expect(queryPauseButton()).toBeNull();

    await press("Start");
    expect(queryPauseButton()).toBeOnTheScreen();
  });

  it("starts the next hike from Recap", async () => {
    const services = await launchApp({ scenario: "free-user" });
    await press("Start");
    await advanceTime(services, 25 * 60_000);

    await press("Hike again");
    await press("Start free trial");

    expect(queryPauseButton()).toBeOnTheScreen();
  });

  it("starts no hike from Settings, and shows the subscription", async () => {
    await launchApp({ scenario: "free-hike-used" });
    await press("Settings");
    await press(/^See plans/);

    await press("Start free trial");
    expect(screen.getByRole("heading", { name: /^You.re subscribed/ })).toBeOnTheScreen();

    await press("Done");
    expect(screen.getByRole("button", { name: /^Subscribed, Current period/ })).toBeOnTheScreen();
  });
});

describe("a pending purchase", () => {
  async function requestApproval() {
    const services = await openPaywall("purchase-pending");
    await press("Start free trial");
    return services;
  }

  it("starts the hike once it is approved", async () => {
    const { billing } = await requestApproval();
    expect(screen.getByRole("heading", { name: "Waiting for approval" })).toBeOnTheScreen();

    await applyChange(() => billing.approvePurchase());

    expect(queryPauseButton()).toBeOnTheScreen();
  });

  it("starts no hike if the paywall was closed", async () => {
    const { billing } = await requestApproval();

    await press("Close");
    await applyChange(() => billing.approvePurchase());

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  it("starts the hike only when the app returns from the background", async () => {
    const { billing, system } = await requestApproval();
    await applyChange(() => system.changeActivity("background"));

    await applyChange(() => billing.approvePurchase());
    expect(queryPauseButton()).toBeNull();

    await applyChange(() => system.changeActivity("active"));
    expect(queryPauseButton()).toBeOnTheScreen();
  });

  it("leads back to the plans, since the store does not report a refusal", async () => {
    await requestApproval();

    await press("Back to plans");

    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });
});

describe("Restore", () => {
  it.each([
    ["free-hike-used", /no active subscription to restore/],
    ["store-offline", /restore again/],
  ])("reports the outcome for %s", async (scenario, message) => {
    await openPaywall(scenario);

    await press("Restore");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("shows no message if the Apple Account prompt is cancelled", async () => {
    const { billing } = await openPaywall("subscription-restorable");
    billing.setState({ cancelsRestore: true });

    await press("Restore");

    expect(screen.getByRole("button", { name: "Restore" })).toBeEnabled();
    expect(screen.queryByText(/restored|to restore|restore again/)).toBeNull();
  });
});
