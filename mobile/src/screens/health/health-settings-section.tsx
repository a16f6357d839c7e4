import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { Notice } from '@/components/feedback/notice';
import { useShowToast } from '@/components/feedback/toast-context';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatInstant } from '@/domain/dates/format';
import { useServices } from '@/services/services-context';
import { healthAccess } from '@/store/health-access';
import {
  requestHealthAccess,
  selectHasRequestedHealthAccess,
  selectHealthStatus,
  syncHealth,
} from '@/store/health-sync';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

export function HealthSettingsSection(): ReactElement {
  const { healthStore } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useShowToast();
  const hasRequestedAccess = useAppSelector(selectHasRequestedHealthAccess);
  const isGranted = useAppSelector(healthAccess.select) === 'granted';
  const status = useAppSelector(selectHealthStatus);
  const today = useAppSelector(selectToday);
  const [isSyncing, setIsSyncing] = useState(false);

  async function handleSync(): Promise<void> {
    setIsSyncing(true);
    await dispatch(syncHealth({ isBackfill: true })).catch(() =>
      showToast({ message: "Couldn't save on this phone. Free up some space.", isError: true }),
    );
    setIsSyncing(false);
  }

  function openHealthSettings(): void {
    healthStore
      .openSettings()
      .catch(() => showToast({ message: `Couldn't open ${healthStore.name}.`, isError: true }));
  }

  // The system shows its prompt only until it has an answer. After that, access is set in its app.
  async function handleAllowAccess(): Promise<void> {
    await dispatch(requestHealthAccess());
    await handleSync();
    if (healthAccess.select(store.getState()) !== 'granted') openHealthSettings();
  }

  if (!hasRequestedAccess) {
    return (
      <Section title="Health">
        <Card>
          <Row
            icon={HeartPulse}
            title={`Connect ${healthStore.name}`}
            subtitle="Sleep, HRV and resting heart rate for readiness, and your workouts"
            subtitleLineCount={0}
            onPress={() => dispatch(requestHealthAccess())}
          />
        </Card>
      </Section>
    );
  }

  return (
    <Section title="Health">
      <Card>
        <Row
          icon={HeartPulse}
          iconColor={isGranted ? 'green' : 'amber'}
          title={healthStore.name}
          subtitle={isGranted ? 'Connected' : 'No sleep or heart data'}
          detail="Manage"
          onPress={openHealthSettings}
        />
        <Row
          title="Last run"
          detail={status ? formatInstant(status.lastRunAt, today) : 'Not yet'}
        />
      </Card>
      {status?.lastError ? <Notice title="Health sync failed" message={status.lastError} /> : null}
      <ButtonRow>
        {isGranted ? null : (
          <Button label="Allow access" variant="secondary" onPress={handleAllowAccess} />
        )}
        <Button label="Sync now" variant="secondary" isBusy={isSyncing} onPress={handleSync} />
      </ButtonRow>
    </Section>
  );
}
