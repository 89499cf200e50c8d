/** Returns the first capture group of each match. `pattern` must have the global flag. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
