import { formatDate } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import { sanitizeText } from '@/domain/text/sanitize';

const MAX_LINE_LENGTH = 500;
const MAX_NOTE_LENGTH = 200;
const OMISSION_LINE_LENGTH = 30;

export const FACT_SEPARATOR = ' · ';

export interface ContextSection {
  title: string;
  lines: string[];
}

/** One line, so that a note cannot pose as a heading. Sanitizing drops a split surrogate pair. */
function truncateLine(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ');
  return sanitizeText(line.length > maxLength ? `${line.slice(0, maxLength - 1)}…` : line);
}

export function formatNote(text: string): string | null {
  return text === '' ? null : `Note: “${truncateLine(text, MAX_NOTE_LENGTH)}”`;
}

export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(FACT_SEPARATOR);
}

export function formatFullDay(date: LocalDate): string {
  return formatDate(date, 'EEE d MMM yyyy');
}

/** Keeps the leading `lines` that fit in `maxLength` characters, and counts the rest. */
export function buildSection(title: string, maxLength: number, lines: string[]): ContextSection {
  const keptLines: string[] = [];
  let remainingLength = maxLength - OMISSION_LINE_LENGTH;
  for (const line of lines) {
    const text = truncateLine(line, MAX_LINE_LENGTH);
    remainingLength -= text.length + 1;
    if (remainingLength < 0) {
      keptLines.push(`${lines.length - keptLines.length} more not included`);
      break;
    }
    keptLines.push(text);
  }
  return { title, lines: keptLines.length > 0 ? keptLines : ['None'] };
}

export function formatContext(sections: readonly ContextSection[]): string {
  return sections.map(({ title, lines }) => [`# ${title}`, ...lines].join('\n')).join('\n\n');
}
