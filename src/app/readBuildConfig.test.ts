import { readBuildConfig } from "./readBuildConfig";

it("returns the trimmed NPS_API_KEY", () => {
  expect(readBuildConfig({ NPS_API_KEY: " test-key " })).toEqual({ npsApiKey: "test-key" });
});

it.each([undefined, "", "  "])("names the variable if NPS_API_KEY is %p", value => {
  expect(() => readBuildConfig({ NPS_API_KEY: value })).toThrow("NPS_API_KEY is missing or empty");
});
