/** Removes case, accents and extra spaces, so "Mata Leão" matches "mata leao". */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();
}

export function splitQuery(query: string): string[] {
  return normalizeText(query).split(' ');
}

/** A predicate that is true when normalized text contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = splitQuery(query);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
