import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import { type ReactElement, useEffect, useState } from 'react';

import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatRelativeDay } from '@/domain/dates/format';
import { getSessionTitle } from '@/domain/sessions/labels';
import { useServices } from '@/services/services-context';
import type { WatchStatus } from '@/services/watch-link';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { selectLastWatchSession, type WatchProblem, watchProblem } from '@/store/watch';

const STATUS_TEXTS = {
  notPaired: {
    title: 'No watch paired',
    subtitle: 'Pair an Apple Watch to time rounds with live heart rate.',
  },
  notInstalled: {
    title: 'Watch app not installed',
    subtitle: 'Install Roundbook from the Watch app on this phone.',
  },
  installed: {
    title: 'Watch linked',
    subtitle: 'Sessions wait on the watch until it is near this phone.',
  },
  reachable: { title: 'Watch connected', subtitle: 'Sessions arrive as you save them.' },
};

const PROBLEM_TEXTS: Record<WatchProblem, { title: string; message: string }> = {
  unreadable: {
    title: "Couldn't read a watch session",
    message: 'It is still on the watch. Update Roundbook on both devices.',
  },
  notStored: {
    title: "Couldn't save a watch session",
    message: 'It is still on the watch. Check your connection and free space, then reopen the app.',
  },
};

export function WatchSettingsSection(): ReactElement | null {
  const { watchLink } = useServices();
  const [status, setStatus] = useState<WatchStatus>('unsupported');
  const problem = useAppSelector(watchProblem.select);
  const lastSession = useAppSelector(selectLastWatchSession);
  const today = useAppSelector(selectToday);
  useEffect(() => watchLink.subscribeToStatus(setStatus), [watchLink]);

  if (status === 'unsupported') return null;
  const isLinked = status === 'installed' || status === 'reachable';
  return (
    <Section title="Watch">
      <Card>
        <Row
          {...STATUS_TEXTS[status]}
          subtitleLineCount={0}
          icon={Watch}
          iconColor={isLinked ? 'green' : 'muted'}
        />
        {lastSession ? (
          <Row
            title="Last session"
            detail={`${getSessionTitle(lastSession)} · ${formatRelativeDay(lastSession.localDate, today)}`}
            onPress={() => router.push(`/sessions/${lastSession.id}`)}
          />
        ) : null}
      </Card>
      {problem ? <Notice {...PROBLEM_TEXTS[problem]} /> : null}
    </Section>
  );
}
