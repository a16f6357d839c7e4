import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { useShowToast } from '@/components/feedback/toast-context';
import { PaddedCard } from '@/components/layout/card';
import { Text } from '@/components/text/text';
import { formatTimeOfDay } from '@/domain/dates/format';
import { listCombinableSessions, planCombination } from '@/domain/duplicates/combine';
import { isAutomatic } from '@/domain/duplicates/match';
import { getSessionTitle } from '@/domain/sessions/labels';
import { getStartMinuteOfDay } from '@/domain/sessions/start-time';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { defineLocalValue } from '@/store/local-values';
import { loadRecord } from '@/store/records';
import { selectSessions } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

/** The pairs for which the athlete chose "Keep both", as `getPairKey` gives them. */
const declinedPairKeys = defineLocalValue<string[]>('declinedCombinations', []);

function getPairKey(first: TrainingSession, second: TrainingSession): string {
  return [first.id, second.id].sort().join(':');
}

function OfferCard({ session, other }: Record<'session' | 'other', TrainingSession>): ReactElement {
  const dispatch = useAppDispatch();
  const writer = useRecordWriter();
  const showToast = useShowToast();
  const declinedKeys = useAppSelector(declinedPairKeys.select);
  const [isCombining, setIsCombining] = useState(false);
  const [manual, automatic] = isAutomatic(session) ? [other, session] : [session, other];
  const hasOwnRoute = useRecord('route', manual.id) !== undefined;

  async function combineSessions(): Promise<void> {
    setIsCombining(true);
    try {
      const route = hasOwnRoute ? null : await dispatch(loadRecord('route', automatic.id));
      const changes = planCombination(manual, automatic, route);
      const isSaved = await writer.saveWithUndo(changes, 'Sessions combined');
      if (isSaved && session === automatic) router.setParams({ id: manual.id });
    } catch {
      showToast({ message: "Couldn't combine the sessions. Try again.", isError: true });
    }
    setIsCombining(false);
  }

  const startTime = formatTimeOfDay(getStartMinuteOfDay(other));
  return (
    <PaddedCard>
      <Text variant="label" role="heading">
        {other === automatic ? 'Also recorded automatically' : 'Also logged by hand'}
      </Text>
      <Text variant="caption" color="muted">
        {getSessionTitle(other)} at {startTime}, {other.durationMin} min, overlaps this session, and
        both count toward your load. Combining keeps your entry and adds what was recorded.
      </Text>
      <ButtonRow>
        <Button
          label="Keep both"
          variant="secondary"
          onPress={() =>
            dispatch(declinedPairKeys.save([...declinedKeys, getPairKey(session, other)]))
          }
        />
        <Button label="Combine" isBusy={isCombining} onPress={combineSessions} />
      </ButtonRow>
    </PaddedCard>
  );
}

export function CombineOffer({ session }: { session: TrainingSession }): ReactElement | null {
  const sessions = useAppSelector(selectSessions);
  const declinedKeys = useAppSelector(declinedPairKeys.select);
  const other = listCombinableSessions(sessions, session).find(
    (candidate) => !declinedKeys.includes(getPairKey(session, candidate)),
  );
  return other ? <OfferCard session={session} other={other} /> : null;
}
