import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ComponentType, type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { LoadingState } from '@/components/feedback/loading-state';
import { Sheet } from '@/components/sheet/sheet';
import { gymCache } from '@/store/gym-cache';
import { useAppSelector } from '@/store/hooks';
import type { Gym } from '@/types/gym';

import { CreateGymSheet, JoinGymSheet } from './gym-form-sheets';
import { type GymRefresh, useGymRefresh } from './use-gym-refresh';

export interface GymScreenProps {
  gym: Gym;
  status: GymRefresh;
}

function NoGymSheet(): ReactElement {
  const [openForm, setOpenForm] = useState<'join' | 'create' | null>(null);
  const closeForm = (): void => setOpenForm(null);
  return (
    <Sheet
      title="Gym"
      footer={
        <>
          <Button label="Join with a code" onPress={() => setOpenForm('join')} />
          <Button label="Create a gym" variant="secondary" onPress={() => setOpenForm('create')} />
        </>
      }
    >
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

function UnavailableState({ status }: { status: GymRefresh }): ReactElement {
  if (!status.isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title="Gyms need a connection"
        message="Reconnect to join, create or load your gym."
      />
    );
  }
  if (!status.errorMessage) return <LoadingState title="Loading your gym" />;
  return (
    <EmptyState
      icon={WifiOff}
      title="Couldn't load your gym"
      message={status.errorMessage}
      action={{ label: 'Try again', onPress: status.refresh }}
    />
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
  if (response && status.isOnline) return <NoGymSheet />;
  return (
    <Sheet title="Gym">
      <UnavailableState status={status} />
    </Sheet>
  );
}
