import type { LocalDate } from '@/domain/dates/local-date';
import type { RecordChange } from '@/domain/records/changes';

import { buildCampsDemo } from './camps';
import { buildCoachDemo } from './coach';
import { buildCombatDemo } from './combat';
import { buildCoreDemo } from './core';
import { createDemoContext } from './demo-context';
import { buildEnduranceDemo } from './endurance';
import { buildMartialArtsDemo } from './martial-arts';
import { buildStrengthDemo } from './strength';

const BUILDERS = [
  buildCoreDemo,
  buildCombatDemo,
  buildMartialArtsDemo,
  buildStrengthDemo,
  buildEnduranceDemo,
  buildCampsDemo,
  buildCoachDemo,
];

/** 18 months of training that end at `today`. */
export function buildDemoRecords(today: LocalDate): RecordChange[] {
  // Each builder gets its own random sequence, so changing one leaves the others as they are.
  return BUILDERS.flatMap((buildRecords) => buildRecords(createDemoContext(today)));
}
