import { DISCIPLINE_ICONS } from '@/components/icons/discipline-icons';
import type { IconComponent } from '@/components/icons/icon';
import type { ColorName } from '@/theme';
import type { ImportSource } from '@/types/records';

interface ExportGuide {
  icon: IconComponent;
  color: ColorName;
  contents: string;
  steps: string[];
}

export const EXPORT_GUIDES: Record<ImportSource, ExportGuide> = {
  strava: {
    icon: DISCIPLINE_ICONS.running,
    color: 'blue',
    contents: 'Activities, notes and routes',
    steps: [
      'On strava.com, open Settings, My Account, and request your archive.',
      'Download it from the email and unzip it.',
      'Choose activities.csv. For routes, add the .gpx and .gpx.gz files from the activities folder.',
    ],
  },
  hevy: {
    icon: DISCIPLINE_ICONS.strength,
    color: 'gold',
    contents: 'Sets, RPE, warmups and notes',
    steps: [
      'In Hevy, open Profile, Settings, Export & Import Data.',
      'Tap Export Workouts and save the file.',
    ],
  },
  strong: {
    icon: DISCIPLINE_ICONS.strength,
    color: 'gold',
    contents: 'Sets, RPE, warmups and notes',
    steps: ['In Strong, open Profile, Settings.', 'Tap Export Workouts and save the file.'],
  },
  fitbod: {
    icon: DISCIPLINE_ICONS.strength,
    color: 'gold',
    contents: 'Sets, warmups and cardio',
    steps: [
      'In Fitbod, open Log, Settings.',
      'Tap Export Workout Data and save the file. On Android, ask Fitbod support for it.',
    ],
  },
  garmin: {
    icon: DISCIPLINE_ICONS.cycling,
    color: 'blue',
    contents: 'Activities and heart rate',
    steps: [
      'On connect.garmin.com, open Activities, All Activities.',
      'Scroll down to your oldest activity. Only the loaded ones are exported.',
      'Select Export CSV and save the file.',
    ],
  },
};
