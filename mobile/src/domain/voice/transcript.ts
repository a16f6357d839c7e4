export const MAX_RECORDING_SEC = 180;

export function joinTranscripts(first: string, second: string): string {
  return `${first.trim()} ${second.trim()}`.trim();
}
