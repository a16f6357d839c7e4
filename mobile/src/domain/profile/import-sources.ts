import type { ImportSource } from '@/types/records';

export const IMPORT_SOURCE_LABELS: Record<ImportSource, string> = {
  strava: 'Strava',
  hevy: 'Hevy',
  strong: 'Strong',
  fitbod: 'Fitbod',
  garmin: 'Garmin',
};
