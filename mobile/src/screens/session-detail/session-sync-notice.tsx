import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';
import { useAppSelector } from '@/store/hooks';

export function SessionSyncNotice({ sessionId }: { sessionId: string }): ReactElement | null {
  const entry = useAppSelector((state) =>
    state.queue.find(({ type, id }) => type === 'session' && id === sessionId),
  );
  // An upload that is simply in progress needs no notice.
  const isDelayed = useAppSelector(({ sync }) => !sync.isOnline || sync.lastError !== null);
  if (entry?.error) {
    return (
      <Notice
        title="Couldn't upload this session"
        message={entry.error}
        action={{ label: 'Open sync', onPress: () => router.navigate('/sync') }}
      />
    );
  }
  if (!entry || !isDelayed) return null;
  return (
    <Notice
      tone="info"
      icon={CloudUpload}
      title="Saved on this phone"
      message="It uploads when the connection is back."
    />
  );
}
