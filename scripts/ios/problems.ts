import { isDeepStrictEqual } from "node:util";

// A check returns its problems as messages; an empty array means that it passed.

export function compareValues(subject: string, actual: unknown, expected: unknown): string[] {
  if (isDeepStrictEqual(actual, expected)) return [];
  return [`${subject} must be ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`];
}

export function findMissing(subject: string, actual: string[], expected: string[]): string[] {
  return [...new Set(expected)]
    .filter(item => !actual.includes(item))
    .map(item => `${subject} lacks ${item}`);
}

export function compareSets(subject: string, actual: string[], expected: string[]): string[] {
  const unexpectedItems = actual.filter(item => !expected.includes(item));
  return [
    ...findMissing(subject, actual, expected),
    ...unexpectedItems.map(item => `${subject} must not have ${item}`),
  ];
}
