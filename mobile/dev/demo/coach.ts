import { buildReply } from '@/domain/coach/thread';
import { addDays } from '@/domain/dates/local-date';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { deriveId } from '@/domain/records/ids';
import type { CoachMessage } from '@/types/records';

import type { DemoContext } from './demo-context';

const EXCHANGES = [
  {
    daysAgo: 9,
    question: 'I keep getting flattened in half guard. What should I drill?',
    answer: `**Win the underhook before you settle.** Once the crossface is in, you are late.

1. Knee shield to underhook, 20 reps a side
2. Three rounds starting flat, resetting on an escape`,
  },
  {
    daysAgo: 2,
    question: 'Help me prepare for Winter Open',
    answer: `You have **two hard weeks** left, then a taper.

- **This week and next:** two days of match-length rounds, starting on the feet
- **Lifting:** keep the weight and drop one set
- **Fight week:** short, sharp drilling and no hard sparring`,
  },
];

export function buildCoachDemo({ today }: DemoContext): RecordChange[] {
  return EXCHANGES.flatMap(({ daysAgo, question, answer }) => {
    const createdAt = `${addDays(today, -daysAgo)}T12:30:00.000Z`;
    const id = deriveId('demo', 'coachMessage', question);
    const message: CoachMessage = { id, role: 'user', text: question, createdAt };
    return [message, buildReply(message, answer)].map((item) => buildUpsert('coachMessage', item));
  });
}
