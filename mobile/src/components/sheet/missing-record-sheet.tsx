import { useIsFocused } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '../feedback/empty-state';
import { closeSheet, Sheet } from './sheet';

/** For a route whose record was deleted, here or on another phone. `name` is such as "Session". */
export function MissingRecordSheet({ name }: { name: string }): ReactElement | null {
  // A screen that deletes its record stays mounted while it fades out.
  if (!useIsFocused()) return null;
  return (
    <Sheet title={name}>
      <EmptyState
        icon={SearchX}
        title={`${name} not found`}
        message="It was deleted, or it has not synced to this phone yet."
        action={{ label: 'Go back', onPress: closeSheet }}
      />
    </Sheet>
  );
}
