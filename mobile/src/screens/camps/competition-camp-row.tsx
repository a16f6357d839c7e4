import type { ReactElement } from 'react';

import type { Competition } from '@/types/records';

export function CompetitionCampRow(_props: { competition: Competition }): ReactElement | null {
  return null;
}
