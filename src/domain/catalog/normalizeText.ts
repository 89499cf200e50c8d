/** Returns lowercase words separated by single spaces: "Hawaiʻi, St. Elias" is "hawaii st elias". */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['‘’ʻʼ`]/g, "")
    .toLowerCase()
    .replace(/&/g, " and ")
    .replace(/[^\p{L}0-9]+/gu, " ")
    .trim();
}
