import { dependencies } from "../../package.json";
import licenses from "../../src/assets/licenses/licenses.json";
import { collectLicenses } from "./collectLicenses";

const ASSET_NAMES = ["Fraunces", "Inter", "Material Design Icons"];
const listedNames = licenses.flatMap(({ works }) => works.map(({ name }) => name));

// When one of the first two tests fails, run `npm run licenses:build`.

it("lists every runtime dependency in licenses.json", () => {
  expect(Object.keys(dependencies).filter(name => !listedNames.includes(name))).toEqual([]);
});

it("has the licenses and notices of the installed packages in licenses.json", () => {
  const packageNames = listedNames.filter(name => !ASSET_NAMES.includes(name));

  expect(licenses).toEqual(collectLicenses(packageNames));
});

it("reads every copyright line of a package", () => {
  const [{ works }] = collectLicenses(["@sayem314/react-native-keep-awake"]);

  expect(works[0].notice).toBe(
    "Copyright (c) 2015 Kyle Corbitt\nCopyright (c) 2020 Sayem Chowdhury",
  );
});

it("rejects a package whose license has no text", () => {
  expect(() => collectLicenses(["caniuse-lite"])).toThrow(
    'LICENSE_SOURCES has no entry for license "CC-BY-4.0" of caniuse-lite',
  );
});
