import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ComponentType, type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Notice } from '@/components/feedback/notice';
import { Sheet } from '@/components/sheet/sheet';
import { formerGymName, gymCache } from '@/store/gym-cache';
import { useAppSelector } from '@/store/hooks';
import type { Gym } from '@/types/gym';

import { CreateGymSheet, JoinGymSheet } from './gym-form-sheets';
import { UnloadedState } from './unloaded-state';
import { type GymRefresh, useGymRefresh } from './use-gym-refresh';

export interface GymScreenProps {
  gym: Gym;
  status: GymRefresh;
}

function NoGymSheet({ isOnline }: { isOnline: boolean }): ReactElement {
  const [openForm, setOpenForm] = useState<'join' | 'create' | null>(null);
  const formerName = useAppSelector(formerGymName.select);
  const closeForm = (): void => setOpenForm(null);
  return (
    <Sheet
      title="Gym"
      footer={
        <>
          <Button
            label="Join with a code"
            isDisabled={!isOnline}
            onPress={() => setOpenForm('join')}
          />
          <Button
            label="Create a gym"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => setOpenForm('create')}
          />
        </>
      }
    >
      {isOnline ? null : <Notice tone="info" icon={WifiOff} title="Gyms need a connection" />}
      {formerName ? (
        <Notice
          tone="info"
          title={`You're no longer in ${formerName}`}
          message="Its creator removed you, or you left on another phone. Your log is unchanged."
        />
      ) : null}
      <EmptyState
        icon={Users}
        title="You're not in a gym"
        message="Follow your training partners and take on a weekly challenge. Your sessions stay private until you share one."
      />
      {openForm === 'join' ? <JoinGymSheet onClose={closeForm} /> : null}
      {openForm === 'create' ? <CreateGymSheet onClose={closeForm} /> : null}
    </Sheet>
  );
}

/** Renders `screen` for a member. Anyone else gets the loading, error or join state. */
export function GymGate({
  screen: Screen,
}: {
  screen: ComponentType<GymScreenProps>;
}): ReactElement {
  const response = useAppSelector(gymCache.select);
  const status = useGymRefresh();
  if (response?.gym) return <Screen gym={response.gym} status={status} />;
  if (response) return <NoGymSheet isOnline={status.isOnline} />;
  return (
    <Sheet title="Gym">
      <UnloadedState subject="your gym" status={status} />
    </Sheet>
  );
}
