import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { GroupedList } from '@/components/sheet/grouped-list';
import { Sheet } from '@/components/sheet/sheet';
import { isHeadInjury } from '@/domain/injuries/pain';
import { useAppSelector } from '@/store/hooks';

import { ConcussionGuidance } from './concussion-guidance';
import { InjuryRow } from './injury-row';

export function InjuriesScreen(): ReactElement {
  const injuries = useAppSelector((state) => state.records.injury);
  const [active, resolved] = partition(
    [...injuries].reverse(),
    ({ resolvedAt }) => resolvedAt === null,
  );
  return (
    <Sheet
      title="Injuries"
      layout="fill"
      footer={<Button label="Add injury" onPress={() => router.push('/injuries/edit')} />}
    >
      {injuries.length === 0 ? (
        <EmptyState
          icon={Bandage}
          title="No injuries"
          message="Add one to follow its pain and count it in your readiness."
        />
      ) : (
        <GroupedList
          header={active.some(isHeadInjury) ? <ConcussionGuidance /> : undefined}
          groups={[
            { title: 'Active', items: active },
            { title: 'Resolved', items: resolved },
          ]}
          getKey={({ id }) => id}
          renderRow={(injury) => <InjuryRow injury={injury} />}
        />
      )}
    </Sheet>
  );
}
