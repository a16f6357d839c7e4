import type { RecordChange } from '@/domain/records/changes';

import type { DemoContext } from './demo-context';

export function buildEnduranceDemo(_context: DemoContext): RecordChange[] {
  return [];
}
