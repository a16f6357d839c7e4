import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';

import { StandaloneSheet } from './standalone-sheet';

interface ErrorScreenProps {
  title?: string;
  message?: string;
  retry: () => void;
}

/** With its defaults, the router's error boundary. */
export function ErrorScreen({
  title = 'This screen stopped working',
  message = 'Your log is safe on this phone.',
  retry,
}: ErrorScreenProps): ReactElement {
  return (
    <StandaloneSheet title="Roundbook" footer={<Button label="Try again" onPress={retry} />}>
      <EmptyState icon={TriangleAlert} title={title} message={message} />
    </StandaloneSheet>
  );
}
