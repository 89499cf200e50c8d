import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type { License, LicensedWork } from "../../src/types/license";

const FONT_DIRECTORY = "src/assets/fonts";

/** By SPDX id. The text is the part of the file at `textPath` that `textPattern` matches. */
const LICENSE_SOURCES = {
  MIT: {
    name: "MIT License",
    textPath: "node_modules/react/LICENSE",
    textPattern: /Permission is hereby granted.*/s,
  },
  "Apache-2.0": {
    name: "Apache License 2.0",
    textPath: "node_modules/@googlemaps/polyline-codec/LICENSE",
    textPattern: /Apache License.*END OF TERMS AND CONDITIONS/s,
  },
  "BSD-2-Clause": {
    name: "BSD 2-Clause License",
    textPath: "node_modules/simplify-js/LICENSE",
    textPattern: /Redistribution and use.*/s,
  },
  "BSD-3-Clause": {
    name: "BSD 3-Clause License",
    textPath: "node_modules/ieee754/LICENSE",
    textPattern: /Redistribution and use.*/s,
  },
  ISC: {
    name: "ISC License",
    textPath: "node_modules/kdbush/LICENSE",
    textPattern: /Permission to use.*/s,
  },
  "OFL-1.1": {
    name: "SIL Open Font License 1.1",
    textPath: `${FONT_DIRECTORY}/Inter-OFL.txt`,
    textPattern: /PREAMBLE.*/s,
  },
};

/** For packages whose license file is missing or names no holder: a source file that does. */
const NOTICE_FILE_NAMES: Record<string, string> = {
  "@googlemaps/polyline-codec": "src/index.ts",
  "@react-native-async-storage/async-storage": "apple/legacy_storage/RNCAsyncStorage.h",
  "@react-native/asset-utils": "src/index.js",
  "@react-native/js-polyfills": "index.js",
  "@react-native/normalize-colors": "index.js",
  "@react-native/virtualized-lists": "index.js",
  "metro-runtime": "src/modules/asyncRequire.js.flow",
};

/** A line that starts with "Copyright" and goes on with a copyright sign or a year. */
const COPYRIGHT_PATTERN = /^[\s#_*]*(Copyright:? +(?:\(c\)|©|&copy;|\d{4}).*?)[_\s]*$/gim;

interface Work extends LicensedWork {
  licenseId: string;
}

function readNotice(licensePath: string): string {
  const lines = [...readFileSync(licensePath, "utf8").matchAll(COPYRIGHT_PATTERN)].map(
    ([, line]) => line,
  );
  return [...new Set(lines)].join("\n").replaceAll("&copy;", "©").replaceAll("&ndash;", "–");
}

function readPackage(packageName: string): Work {
  const directory = path.join("node_modules", packageName);
  const { license, author } = JSON.parse(readFileSync(`${directory}/package.json`, "utf8"));
  if (!(license in LICENSE_SOURCES)) {
    throw new Error(`LICENSE_SOURCES has no entry for license "${license}" of ${packageName}`);
  }
  const fileName =
    NOTICE_FILE_NAMES[packageName] ??
    readdirSync(directory).find(name => /^licen[cs]e/i.test(name));
  const notice = fileName && readNotice(path.join(directory, fileName));
  // A package without a copyright line is credited to the author in its package.json.
  const authorName = (author?.name ?? author ?? "").replace(/\s*[<(].*/, "");
  if (!notice && !authorName) {
    throw new Error(`${packageName} names no copyright holder; add it to NOTICE_FILE_NAMES`);
  }
  return { name: packageName, notice: notice || authorName, licenseId: license };
}

function readAssets(): Work[] {
  return [
    ...["Fraunces", "Inter"].map(name => ({
      name,
      notice: readNotice(`${FONT_DIRECTORY}/${name}-OFL.txt`),
      licenseId: "OFL-1.1",
    })),
    // The icon package's own license covers its code, and not the font in it.
    { name: "Material Design Icons", notice: "Pictogrammers", licenseId: "Apache-2.0" },
  ];
}

function readParagraphs(textPath: string, textPattern: RegExp): string[] {
  const [text] = readFileSync(textPath, "utf8").match(textPattern) ?? [];
  if (!text) throw new Error(`textPattern ${textPattern} matches nothing in ${textPath}`);
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, " ").trim());
}

/** Returns the fonts, the icons and `packageNames`, grouped so that each license text occurs once. */
export function collectLicenses(packageNames: string[]): License[] {
  const works = [...readAssets(), ...[...new Set(packageNames)].sort().map(readPackage)];
  return Object.entries(LICENSE_SOURCES)
    .map(([id, source]) => ({
      name: source.name,
      works: works
        .filter(work => work.licenseId === id)
        .map(({ name, notice }) => ({ name, notice })),
      paragraphs: readParagraphs(source.textPath, source.textPattern),
    }))
    .filter(license => license.works.length > 0);
}
