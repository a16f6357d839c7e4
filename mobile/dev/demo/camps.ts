import { round } from 'es-toolkit';

import { buildCamp } from '@/domain/camps/camp';
import { buildWeighIn } from '@/domain/camps/weight-progress';
import { addDays, listDates, type LocalDate } from '@/domain/dates/local-date';
import { buildInjury } from '@/domain/injuries/injury';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { deriveId } from '@/domain/records/ids';
import type { Injury } from '@/types/records';

import type { DemoContext } from './demo-context';

const CAMPS = [
  { name: 'Autumn camp', event: 'Autumn Open', eventOffset: -83, firstKg: 85.2, lastKg: 81.6 },
  { name: 'Winter Open', event: 'Winter Open', eventOffset: 23, firstKg: 86.4, lastKg: 84.1 },
];

function buildCampRecords(
  { today, random }: DemoContext,
  { name, event, eventOffset, firstKg, lastKg }: (typeof CAMPS)[number],
): RecordChange[] {
  const eventDate = addDays(today, eventOffset);
  const camp = buildCamp({
    id: deriveId('demo', 'camp', event),
    name,
    art: 'bjj',
    startDate: addDays(eventDate, -55),
    eventDate,
    targetWeightKg: 82.3,
    competitionId: deriveId('demo', 'competition', event),
  });
  const isFinished = eventOffset < 0;
  const checklist = camp.checklist.map((item, index) => ({
    ...item,
    isDone: isFinished || index === 0,
  }));
  const dates = listDates(camp.startDate, isFinished ? eventDate : addDays(today, -1));
  const weighIns = dates.flatMap((date, index) => {
    const isLast = index === dates.length - 1;
    if (index % 3 !== 0 && !isLast) return [];
    const trendKg = firstKg + ((lastKg - firstKg) * index) / (dates.length - 1);
    const noiseKg = isLast ? 0 : random.getInteger(-2, 2) / 10;
    return buildUpsert('weighIn', buildWeighIn(camp.id, date, round(trendKg + noiseKg, 1)));
  });
  return [buildUpsert('camp', { ...camp, checklist }), ...weighIns];
}

/** `levels` has one pain level for every second day from `startedAt`. */
function buildInjuryRecord(
  startedAt: LocalDate,
  levels: number[],
  fields: Pick<Injury, 'bodyPart'> & Partial<Injury>,
): RecordChange {
  const injury = buildInjury({
    id: deriveId('demo', 'injury', fields.bodyPart),
    startedAt,
    pain: levels[0],
    painHistory: levels.map((pain, index) => ({ date: addDays(startedAt, index * 2), pain })),
    ...fields,
  });
  return buildUpsert('injury', injury);
}

export function buildCampsDemo(context: DemoContext): RecordChange[] {
  const { today } = context;
  return [
    ...CAMPS.flatMap((camp) => buildCampRecords(context, camp)),
    buildInjuryRecord(addDays(today, -6), [6, 4, 3], {
      bodyPart: 'Knee',
      region: 'knee',
      side: 'left',
      notes: 'Twisted it in a scramble from half guard. No leg entanglements for now.',
    }),
    buildInjuryRecord(addDays(today, -205), [7, 7, 6, 4, 4, 3, 1], {
      bodyPart: 'Ribs',
      region: 'ribs',
      side: 'right',
      resolvedAt: addDays(today, -188),
      notes: 'Knee on belly from a heavier partner.',
    }),
    buildInjuryRecord(addDays(today, -330), [5, 3, 2], {
      bodyPart: 'Elbow',
      region: 'elbow',
      side: 'right',
      resolvedAt: addDays(today, -321),
      notes: 'Tapped late to an armbar.',
    }),
  ];
}
