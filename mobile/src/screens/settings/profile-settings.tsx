import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useCredentials } from '@/account/account-manager-context';
import { Avatar } from '@/components/layout/avatar';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { IMPORT_SOURCE_LABELS } from '@/domain/profile/import-sources';
import { DISCIPLINES } from '@/domain/sessions/disciplines';
import { selectMaxHr } from '@/store/heart-rate';
import { useAppSelector } from '@/store/hooks';
import type { Profile } from '@/types/records';

import { type ProfileFieldName, ProfileFieldSheet } from './profile-field-sheet';

const UNIT_SUMMARIES = { metric: 'kg and km', imperial: 'lb and mi' };
const MAX_LISTED_LABEL_COUNT = 2;

function summarizeLabels(labels: string[]): string {
  if (labels.length <= MAX_LISTED_LABEL_COUNT) return labels.join(', ') || 'None';
  return `${labels[0]} and ${labels.length - 1} more`;
}

export function ProfileSettings({ profile }: { profile: Profile }): ReactElement {
  const email = useCredentials()?.email;
  const maxHr = useAppSelector(selectMaxHr);
  const [editedField, setEditedField] = useState<ProfileFieldName | null>(null);
  return (
    <>
      <Card>
        <Row
          title={profile.displayName}
          subtitle={email}
          subtitleLineCount={1}
          leading={<Avatar name={profile.displayName} />}
          onPress={() => setEditedField('displayName')}
        />
      </Card>
      <Section title="Training">
        <Card>
          <Row
            title="Age and heart rate"
            detail={maxHr === null ? 'Not set' : `Max ${maxHr} bpm`}
            onPress={() => router.push('/settings/heart-rate')}
          />
          <Row
            title="Units"
            detail={UNIT_SUMMARIES[profile.unitSystem]}
            onPress={() => setEditedField('unitSystem')}
          />
          <Row
            title="Disciplines"
            detail={summarizeLabels(profile.disciplines.map((key) => DISCIPLINES[key].label))}
            onPress={() => setEditedField('disciplines')}
          />
          <Row
            title="Import sources"
            detail={summarizeLabels(profile.importSources.map((key) => IMPORT_SOURCE_LABELS[key]))}
            onPress={() => setEditedField('importSources')}
          />
        </Card>
      </Section>
      {editedField ? (
        <ProfileFieldSheet
          profile={profile}
          fieldName={editedField}
          onClose={() => setEditedField(null)}
        />
      ) : null}
    </>
  );
}
