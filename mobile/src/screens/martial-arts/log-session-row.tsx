import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getArtIcon } from '@/components/icons/art-icon';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';

import { getArtHref } from './use-art';

/** Replaces the hours where no session is logged, since a zero would misreport earlier training. */
export function LogSessionRow({ art }: { art: string }): ReactElement {
  return (
    <Card>
      <Row
        icon={getArtIcon(art)}
        title="Log a session"
        subtitle="Your hours count from the first one"
        onPress={() => router.push(getArtHref('/log/combat', art))}
      />
    </Card>
  );
}
