import { PRODUCT_IDS } from "../../../src/services/billing/productIds";
import { findCaptures } from "../findCaptures";
import { compareSets, compareValues } from "../problems";
import type { IosProject } from "../readIosProject";
import { APP_TARGET_NAME } from "../readXcodeTargets";

const STOREKIT_PATH = "Products.storekit";
const SCHEME_PATH = `${APP_TARGET_NAME}.xcodeproj/xcshareddata/xcschemes/${APP_TARGET_NAME}.xcscheme`;

interface Subscription {
  productID: string;
  familyShareable: boolean;
  recurringSubscriptionPeriod: string;
  introductoryOffer: { paymentMode: string } | null;
}

/** Checks that the scheme's StoreKit file sells the products that the app requests. */
export function checkStoreKit(project: IosProject): string[] {
  const configuration: { subscriptionGroups: { subscriptions: Subscription[] }[] } = JSON.parse(
    project.readText(STOREKIT_PATH),
  );
  // Both plans must be in one group, so that a user cannot hold both.
  const subscriptions = configuration.subscriptionGroups[0]?.subscriptions ?? [];
  const productIds = subscriptions.map(({ productID }) => productID);
  const periods = subscriptions.map(subscription => subscription.recurringSubscriptionPeriod);
  const [referencedPath] = findCaptures(
    project.readText(SCHEME_PATH),
    /<StoreKitConfigurationFileReference\s+identifier = "(.*)"/g,
  );

  return [
    // Xcode resolves this path from inside the workspace directory.
    ...compareValues("The scheme's StoreKit file", referencedPath, `../${STOREKIT_PATH}`),
    ...compareSets(STOREKIT_PATH, productIds, PRODUCT_IDS),
    ...compareSets(`The period list of ${STOREKIT_PATH}`, periods, ["P1M", "P1Y"]),
    ...subscriptions.flatMap(({ productID, familyShareable, introductoryOffer }) => [
      ...compareValues(`familyShareable of ${productID}`, familyShareable, true),
      ...compareValues(`paymentMode of ${productID}`, introductoryOffer?.paymentMode, "free"),
    ]),
  ];
}
