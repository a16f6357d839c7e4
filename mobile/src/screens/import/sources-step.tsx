import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { PageTitle } from '@/components/text/page-title';
import { buildUpsert } from '@/domain/records/changes';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';
import type { Profile } from '@/types/records';

import { ImportSourcesField } from '../profile/profile-fields';
import { useRecordWriter } from '../shared/use-record-writer';
import { SourceCard } from './source-card';

interface SourcesSheetProps {
  profile: Profile;
  onDismiss: () => void;
}

function SourcesSheet({ profile, onDismiss }: SourcesSheetProps): ReactElement {
  const form = useForm<Profile>({ defaultValues: profile });
  const writer = useRecordWriter();
  const saveSources = form.handleSubmit(async ({ importSources }) => {
    if (await writer.save([buildUpsert('profile', { ...profile, importSources })])) onDismiss();
  });
  return (
    <ModalSheet
      title="Your apps"
      onDismiss={onDismiss}
      footer={<Button label="Save" onPress={saveSources} />}
    >
      <FormProvider {...form}>
        <ImportSourcesField />
      </FormProvider>
    </ModalSheet>
  );
}

export function SourcesStep(): ReactElement {
  const profile = useAppSelector(selectProfile);
  const [isEditing, setIsEditing] = useState(false);
  const sources = profile?.importSources ?? [];
  return (
    <>
      {sources.length === 0 ? (
        <EmptyState
          icon={FileDown}
          title="Bring your history"
          message="Import your sessions from Strava, Hevy, Strong, Fitbod or Garmin."
          action={{ label: 'Pick your apps', onPress: () => setIsEditing(true) }}
        />
      ) : (
        <>
          <PageTitle
            title="Bring your history"
            subtitle="You see a preview before anything saves."
          />
          <Section title="Your apps" detail="Change" onPressDetail={() => setIsEditing(true)}>
            {sources.map((source) => (
              <SourceCard key={source} source={source} />
            ))}
          </Section>
        </>
      )}
      {isEditing && profile ? (
        <SourcesSheet profile={profile} onDismiss={() => setIsEditing(false)} />
      ) : null}
    </>
  );
}
