import { suggestAnswers } from '@/domain/import/answers';
import { buildSessions } from '@/domain/import/build-sessions';
import { loadCsvFile } from '@/domain/import/import-file';

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
export const HEVY_HEADER =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe';
export const FITBOD_HEADER =
  'Date,Exercise,Reps,Weight(kg),Duration(s),Distance(m),Incline,Resistance,isWarmup,Note,multiplier';
export const STRAVA_HEADER =
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Filename,Elapsed Time,Moving Time,Distance,Perceived Exertion';
export const GARMIN_HEADER =
  'Activity Type,Date,Favorite,Title,Distance,Calories,Time,Avg HR,Avg Run Cadence,Avg Stride Length,Elapsed Time';

/** One small export of each source. */
export const EXPORTS = {
  strong: [
    STRONG_HEADER,
    '2026-12-14 18:00:00,Easy day,1h,Bench Press (Barbell),W,140,5,0,0,Pause each rep,Slept badly,',
    '2026-12-14 18:00:00,Easy day,1h,Bench Press (Barbell),1,62.5,5,0,0,,,6',
    '2026-12-14 18:00:00,Easy day,1h,Bench Press (Barbell),Rest Timer,0,0,0,90,,,',
    '2026-12-17 18:00:00,Hard day,1h,Bench Press (Barbell),W,40,8,0,0,,,',
    '2026-12-17 18:00:00,Hard day,1h,Bench Press (Barbell),1,100,5,0,0,,,9',
    '2026-12-17 18:00:00,Hard day,1h,Bench Press (Barbell),2,97.5,5,0,0,,,9.5',
    '2026-12-17 18:00:00,Hard day,1h,Sandbag Toss,F,32,10,0,0,,,10',
  ],
  hevy: [
    HEVY_HEADER,
    'Legs,"14 Jul 2026, 16:50","14 Jul 2026, 17:45",One\\nTwo,Squat (Barbell),,Belt on,0,warmup,60,5,,,',
    'Legs,"14 Jul 2026, 16:50","14 Jul 2026, 17:45",One\\nTwo,Squat (Barbell),,Belt on,1,normal,102.5,5,,,8.5',
    'Legs,"14 Jul 2026, 16:50","14 Jul 2026, 17:45",One\\nTwo,Plank,,,0,normal,,,,45,',
  ],
  fitbod: [
    FITBOD_HEADER,
    '2026-07-14 19:47:42 +0000,Dumbbell Row, 10,12.0,0.0,0.0,0.0,0.0,true,, 2.0',
    '2026-07-14 19:47:42 +0000,Dumbbell Row, 8,22.5,0.0,0.0,0.0,0.0,false,Straps, 2.0',
    '2026-07-15 06:30:00 +0000,Running - Treadmill, 0,0.0,1500.0,5000.0,0.0,0.0,false,, 0.0',
  ],
  strava: [
    STRAVA_HEADER,
    '11,"Jul 14, 2026, 11:19:20 PM",Night run,Run,Windy,1900,5.01,activities/71.gpx.gz,1900.0,1800.0,5014.5,7.0',
    '12,"Jul 16, 2026, 7:00:00 AM",Lanes,Swim,,2400,"1,250",activities/72.fit.gz,2400.0,2100.0,,',
    '13,"Jul 18, 2026, 9:00:00 AM",Ridge,Hike,,7200,8.40,activities/73.gpx,7200.0,6500.0,8400.0,',
  ],
  garmin: [
    GARMIN_HEADER,
    'Running,2026-07-14 07:00:00,false,Park loop,10.05,621,00:52:26,144,160,1.20,00:53:00',
    'Pool Swim,2026-07-15 07:00:00,false,Lanes,"1,500",400,00:35:00,--,--,--,00:40:00',
  ],
};

export function buildGpx() {
  const points = ['51.5', '51.501', '51.502'].map((lat) => `<trkpt lat="${lat}" lon="-0.1"/>`);
  return `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

/** `content` is bytes, text or a list of lines. */
export function buildPickedFile(content, name = 'export.csv') {
  const bytes = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Converts `content` with the preselected answers, except for `answers`. */
export async function convertExport(
  content,
  { unitSystem = 'metric', customExercises = [], ...answers } = {},
) {
  const file = await loadCsvFile(buildPickedFile(content));
  const allAnswers = { ...suggestAnswers(file, file.facts, unitSystem), ...answers };
  const built = await buildSessions(file, allAnswers, { unitSystem, customExercises });
  const sets = built.sessions.flatMap(({ exercises }) => exercises.flatMap(({ sets }) => sets));
  return { ...built, sets, file, answers: allAnswers };
}
