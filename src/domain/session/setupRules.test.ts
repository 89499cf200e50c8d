import { getFinishingDurationMin, getIntentionError, parsePlannedMin } from "./setupRules";

describe("getIntentionError", () => {
  it("rejects an intention of only spaces", () => {
    expect(getIntentionError("   ")).toBe("Write what you want to finish.");
  });

  it("rejects 81 characters", () => {
    expect(getIntentionError("a".repeat(81))).toBe("Shorten this to 80 characters.");
  });

  it("does not count surrounding spaces", () => {
    expect(getIntentionError(` ${"a".repeat(80)} `)).toBeNull();
  });

  it("counts a joined emoji as one character", () => {
    expect(getIntentionError(`${"a".repeat(79)}👨‍👩‍👧‍👦`)).toBeNull();
  });
});

describe("parsePlannedMin", () => {
  it.each([
    ["5", 5],
    [" 180 ", 180],
    ["045", 45],
  ])("parses %j as %i", (text, expectedMin) => {
    expect(parsePlannedMin(text)).toBe(expectedMin);
  });

  it.each(["", "4", "181", "12.5", "-10", "1e2", "ten"])("rejects %j", text => {
    expect(parsePlannedMin(text)).toBeNull();
  });
});

describe("getFinishingDurationMin", () => {
  it("rounds up to a whole minute", () => {
    expect(getFinishingDurationMin(432)).toBe(8);
  });

  it("is at least the minimum duration", () => {
    expect(getFinishingDurationMin(30)).toBe(5);
  });

  it("is null beyond the maximum duration", () => {
    expect(getFinishingDurationMin(180 * 60 + 1)).toBeNull();
  });
});
