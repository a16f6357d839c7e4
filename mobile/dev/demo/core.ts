import { listDates } from '@/domain/dates/local-date';
import { buildHealthReading } from '@/domain/readiness/health-day';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { PROFILE_ID } from '@/domain/records/ids';
import { buildSession } from '@/domain/sessions/session';
import { buildLocalStart } from '@/domain/sessions/start-time';
import type { HealthReading, TrainingSession } from '@/types/records';

import type { DemoContext } from './demo-context';

function buildHealthReadings({ firstDate, today, random }: DemoContext): HealthReading[] {
  return listDates(firstDate, today).flatMap((date) => {
    const fatigue = date !== today && random.getBoolean(0.2) ? random.getInteger(2, 5) : 0;
    const values = [
      ['sleep_min', random.getInteger(415, 490) - fatigue * 32],
      ['hrv_sdnn_ms', random.getInteger(59, 70) - fatigue * 4],
      ['resting_hr', random.getInteger(50, 53) + fatigue],
    ] as const;
    return values.map(([metric, value]) =>
      buildHealthReading({ date, metric, value, source: 'healthkit' }),
    );
  });
}

function buildLightSessions({ listTrainingDates, random }: DemoContext): TrainingSession[] {
  const mobility = listTrainingDates('Wed')
    .filter(() => random.getBoolean(0.6))
    .map((date) =>
      buildSession({
        ...buildLocalStart(date, 7 * 60 + 15),
        discipline: 'mobility',
        routineName: random.pickItem(['Hips and spine', 'Shoulders and neck']),
        durationMin: random.pickItem([20, 25, 30]),
        intensity: 2,
      }),
    );
  const football = listTrainingDates('Sun')
    .filter(() => random.getBoolean(0.12))
    .map((date) =>
      buildSession({
        ...buildLocalStart(date, 17 * 60),
        discipline: 'team_sport',
        activityName: 'Five-a-side',
        durationMin: 50,
        intensity: random.getInteger(5, 7),
      }),
    );
  return [...mobility, ...football];
}

export function buildCoreDemo(context: DemoContext): RecordChange[] {
  return [
    buildUpsert('profile', {
      id: PROFILE_ID,
      displayName: 'Sam',
      birthYear: Number(context.today.slice(0, 4)) - 29,
      maxHr: 192,
      restingHr: 52,
      unitSystem: 'metric',
      disciplines: ['bjj', 'muay_thai', 'wrestling', 'strength', 'running', 'mobility'],
      importSources: ['strava', 'hevy'],
      createdAt: buildLocalStart(context.firstDate, 12 * 60).startAt,
    }),
    ...context.absences.map((absence) => buildUpsert('absence', absence)),
    ...buildHealthReadings(context).map((reading) => buildUpsert('healthReading', reading)),
    ...buildLightSessions(context).map((session) => buildUpsert('session', session)),
  ];
}
