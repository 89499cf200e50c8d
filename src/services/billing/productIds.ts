/** The subscriptions in App Store Connect and in `ios/Products.storekit`, in display order. */
export const PRODUCT_IDS = ["focustimertrails.yearly", "focustimertrails.monthly"];
