import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/theme';

import { EmptyState } from './empty-state';

export function LoadingState({
  title,
  message,
}: {
  title: string;
  message?: string;
}): ReactElement {
  const spinner = <ActivityIndicator aria-label={title} size="large" color={colors.muted} />;
  return <EmptyState title={title} message={message} illustration={spinner} />;
}
