import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { isUpcoming } from '@/domain/competitions/competition';
import { hasRecord } from '@/domain/competitions/match-stats';
import { CompetitionRow } from '@/screens/competitions/competition-row';
import { useAppSelector } from '@/store/hooks';
import { selectArtCompetitions, selectArtMatchStats } from '@/store/martial-arts';
import { selectToday } from '@/store/selectors';

import { getArtHref } from './use-art';

/** The next competition and the last one. */
export function CompetitionsSection({ art }: { art: string }): ReactElement {
  const today = useAppSelector(selectToday);
  const competitions = useAppSelector((state) => selectArtCompetitions(state, art));
  const stats = useAppSelector((state) => selectArtMatchStats(state, art));
  const featured = compact([
    competitions.find((competition) => isUpcoming(competition, today)),
    competitions.findLast((competition) => !isUpcoming(competition, today)),
  ]);
  const record = `${stats.win}W ${stats.loss}L${stats.draw > 0 ? ` ${stats.draw}D` : ''}`;
  const detail = hasRecord(stats) ? record : `All ${competitions.length}`;
  return (
    <Section
      title="Competitions"
      detail={featured.length > 0 ? detail : undefined}
      onPressDetail={() => router.push(getArtHref('/competitions', art))}
    >
      <Card>
        {featured.map((competition) => (
          <CompetitionRow key={competition.id} competition={competition} />
        ))}
        {featured.length === 0 ? (
          <Row
            icon={Trophy}
            title="Add a competition"
            subtitle="Upcoming or past"
            onPress={() => router.push(getArtHref('/competitions/edit', art))}
          />
        ) : null}
      </Card>
    </Section>
  );
}
