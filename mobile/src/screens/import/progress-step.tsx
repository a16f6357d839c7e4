import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/empty-state';
import { ProgressRing } from '@/components/hardware/progress-ring';
import { DisplayText } from '@/components/text/display-text';

import type { ImportProgress } from './use-import-flow';

const RING_SIZE = 184;

export function ProgressStep({ title, fraction }: ImportProgress): ReactElement {
  const percent = Math.floor(fraction * 100);
  const ring = (
    <View accessible role="progressbar" aria-label={title} aria-valuenow={percent}>
      <ProgressRing size={RING_SIZE} fraction={fraction} isAnimated={false}>
        <DisplayText size="large">{`${percent}%`}</DisplayText>
      </ProgressRing>
    </View>
  );
  return <EmptyState illustration={ring} title={title} message="Keep Roundbook open." />;
}
