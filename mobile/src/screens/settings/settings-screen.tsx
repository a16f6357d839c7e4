import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { exportData } from '@/account/export/export-data';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Sheet } from '@/components/sheet/sheet';
import { Text } from '@/components/text/text';
import { ExportRow } from '@/screens/account/export-row';
import { useDataExport } from '@/screens/account/use-data-export';
import { HealthSettingsSection } from '@/screens/health/health-settings-section';
import { WatchSettingsSection } from '@/screens/watch/watch-settings-section';
import { useServices } from '@/services/services-context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';

import { DeletedCopiesSection } from './deleted-copies-section';
import { ProfileSettings } from './profile-settings';
import { SignOutRow } from './sign-out-row';
import { SyncRow } from './sync-row';

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { appVersion } = useServices();
  const profile = useAppSelector(selectProfile);
  const dataExport = useDataExport((onProgress) => dispatch(exportData(onProgress)));

  return (
    <Sheet title="Settings">
      {profile ? <ProfileSettings profile={profile} /> : null}
      <HealthSettingsSection />
      <WatchSettingsSection />
      <Section title="Your data">
        <Card>
          <SyncRow />
          <Row title="Privacy" onPress={() => router.push('/settings/privacy')} />
          <ExportRow
            title="Export My Data"
            subtitle="Your whole log as one JSON file"
            color="text"
            dataExport={dataExport}
          />
        </Card>
      </Section>
      <DeletedCopiesSection />
      <Section title="Account">
        <Card>
          <SignOutRow />
          <Row
            title="Delete account"
            titleColor="accent"
            onPress={() => router.push('/settings/delete-account')}
          />
        </Card>
      </Section>
      <Text variant="caption" color="muted" align="center">
        Roundbook {appVersion}
      </Text>
    </Sheet>
  );
}
