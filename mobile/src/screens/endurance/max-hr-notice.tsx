import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';

export function MaxHrNotice(): ReactElement {
  return (
    <Notice
      tone="info"
      title="No heart rate zones yet"
      message="Zones come from your max heart rate or your birth year."
      action={{ label: 'Set up zones', onPress: () => router.push('/settings/heart-rate') }}
    />
  );
}
