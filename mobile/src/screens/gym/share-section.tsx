import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/controls/switch-row';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { HintText } from '@/components/text/hint-text';
import { buildSharedSession } from '@/domain/gym/shared-session';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { selectGym, selectIsShared } from '@/store/gym-cache';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

import { SharedSessionCard } from './shared-session-card';

export function ShareSection({ session }: { session: TrainingSession }): ReactElement | null {
  const { id } = session;
  const writer = useRecordWriter();
  const gym = useAppSelector(selectGym);
  const profile = useAppSelector(selectProfile);
  const isShared = useAppSelector((state) => selectIsShared(state, id));
  const isPending = useAppSelector(({ queue }) =>
    queue.some((entry) => entry.type === 'sessionShare' && entry.id === id),
  );
  if (!profile) return null;
  if (!gym) {
    return (
      <Card>
        <Row
          title="Share with gym"
          subtitle="Join a gym to share sessions"
          onPress={() => router.push('/gym')}
        />
      </Card>
    );
  }

  const share = { id, membershipId: gym.membership.id };
  const syncedStatus = isShared ? `Visible to ${gym.name}` : 'Only you can see this session';
  return (
    <>
      <Card>
        <SwitchRow
          title="Share with gym"
          subtitle={isPending ? 'Takes effect once synced' : syncedStatus}
          value={isShared}
          onChange={(shouldShare) =>
            writer.save([
              shouldShare ? buildUpsert('sessionShare', share) : buildDeletion('sessionShare', id),
            ])
          }
        />
      </Card>
      <Section title={isShared ? 'What your gym sees' : 'What your gym would see'}>
        <SharedSessionCard
          displayName={profile.displayName}
          session={buildSharedSession(session)}
        />
        <HintText>Notes, tags, partners, routes and heart rate are never shared.</HintText>
      </Section>
    </>
  );
}
