// A number pad has no colon, so a time is typed as digits that fill in from the right.
const MAX_DIGIT_COUNT = 6;

/** "2530" gives "25:30", and "10530" gives "1:05:30". */
export function maskClockInput(text: string): string {
  const digits = text.replace(/\D/g, '').replace(/^0+/, '').slice(0, MAX_DIGIT_COUNT);
  if (digits === '') return '';
  const padded = digits.padStart(3, '0');
  return [padded.slice(0, -4), padded.slice(-4, -2), padded.slice(-2)].filter(Boolean).join(':');
}

/** The seconds in the output of `maskClockInput`, or null when it is empty. */
export function parseClockInput(text: string): number | null {
  return text === '' ? null : text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}
