/** Returns lowercase ASCII words separated by single spaces: "Hawaiʻi, St. Elias" is "hawaii st elias". */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['‘’ʻʼ`]/g, "")
    .toLowerCase()
    .replace(/&/g, " and ")
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}
