/** Removes case, accents and extra spaces, so "Mata Leão" matches "mata leao". */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/** A predicate that is true when normalized text contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
