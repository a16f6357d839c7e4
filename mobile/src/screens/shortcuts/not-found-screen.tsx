import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Sheet } from '@/components/sheet/sheet';

export function NotFoundScreen(): ReactElement {
  return (
    <Sheet
      title="Link"
      dismissIcon="close"
      footer={<Button label="Go to dashboard" onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        icon={Unlink}
        title="This link opens nothing"
        message="It may be mistyped, or made for a newer version of Roundbook."
        action={{ label: 'Log a session', onPress: () => router.replace('/log') }}
      />
    </Sheet>
  );
}
