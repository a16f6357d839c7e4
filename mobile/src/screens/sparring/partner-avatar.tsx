import type { ReactElement } from 'react';

import { Avatar } from '@/components/layout/avatar';
import { getRankColor } from '@/theme/belt-colors';
import type { Partner } from '@/types/records';

/** The ring has the colour of the partner's rank. */
export function PartnerAvatar({
  name,
  partner,
}: {
  name: string;
  partner?: Partner;
}): ReactElement {
  return (
    <Avatar
      name={partner?.name ?? name}
      ringColor={partner && getRankColor(partner.rankSystem, partner.rank)}
    />
  );
}
