import {
  formatInteger,
  formatMiles,
  formatShieldSelection,
  formatTrailPercent,
} from "./formatQuantity";

it("never rounds an unfinished trail up to 100 percent", () => {
  expect(formatTrailPercent(0.9999)).toBe("99.9");
});

it("never rounds a positive distance down to zero", () => {
  expect(formatMiles(0.001)).toBe("0.01");
});

it("groups thousands", () => {
  expect(formatInteger(1234567)).toBe("1,234,567");
});

it("groups the thousands of miles", () => {
  expect(formatMiles(1247.7)).toBe("1,247.70");
});

it("names each kind in a shield selection", () => {
  const selection = { applicationCount: 1, categoryCount: 2, webDomainCount: 0 };

  expect(formatShieldSelection(selection)).toBe("1 app, 2 categories");
});
