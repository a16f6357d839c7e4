import type { RecordChange } from '@/domain/records/changes';

import type { DemoContext } from './demo-context';

export function buildCoachDemo(_context: DemoContext): RecordChange[] {
  return [];
}
