import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';

import { Touchable } from '@/components/controls/touchable';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { describeResult } from '@/domain/gym/challenge';
import { selectChallengeWeeks } from '@/store/gym-cache';
import { useAppSelector } from '@/store/hooks';
import type { Gym } from '@/types/gym';

import { ChallengeFormSheet } from './challenge-form-sheet';
import { ChallengePanel } from './challenge-panel';
import { JoinChallengeButton } from './join-challenge-button';

function openChallenge(): void {
  router.push('/gym/challenge');
}

/** The challenge above the feed. */
export function ChallengeSummary({ gym: { membership } }: { gym: Gym }): ReactElement | null {
  const weeks = useAppSelector(selectChallengeWeeks);
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!weeks) return null;
  const result = weeks.previous && describeResult(weeks.previous, membership.id);
  return (
    <>
      {weeks.current ? (
        <Touchable accessibilityHint="Opens the leaderboard" onPress={openChallenge}>
          <ChallengePanel leaderboard={weeks.current} membershipId={membership.id} />
        </Touchable>
      ) : null}
      {weeks.current && !membership.firstChallengeWeek ? <JoinChallengeButton /> : null}
      {!weeks.current && membership.isCreator ? (
        <Card>
          <Row
            title="Set a weekly challenge"
            subtitle="Sessions, minutes or load"
            icon={Trophy}
            iconColor="gold"
            onPress={() => setIsFormOpen(true)}
          />
        </Card>
      ) : null}
      {result ? (
        <Card>
          <Row
            title="Last week"
            subtitle={result}
            icon={Trophy}
            iconColor="gold"
            onPress={openChallenge}
          />
        </Card>
      ) : null}
      {isFormOpen ? <ChallengeFormSheet onClose={() => setIsFormOpen(false)} /> : null}
    </>
  );
}
