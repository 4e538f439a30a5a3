function normalizeText(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase().trim();
}

/** True if `text` contains `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  return normalizeText(text).includes(normalizeText(searchText));
}
