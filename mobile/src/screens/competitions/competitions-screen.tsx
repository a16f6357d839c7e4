import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Card, CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section, SectionHeader } from '@/components/layout/section';
import { Sheet } from '@/components/sheet/sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { isUpcoming } from '@/domain/competitions/competition';
import { hasRecord } from '@/domain/competitions/match-stats';
import { getArtLabel } from '@/domain/ranks/arts';
import { ArtChips } from '@/screens/martial-arts/art-chips';
import { getArtHref, useArt } from '@/screens/martial-arts/use-art';
import { useAppSelector } from '@/store/hooks';
import { selectArtCompetitions, selectArtMatchStats } from '@/store/martial-arts';
import { selectToday } from '@/store/selectors';
import { spacing } from '@/theme';

import { CompetitionRow } from './competition-row';
import { RecordSummary } from './record-summary';

export function CompetitionsScreen(): ReactElement {
  const art = useArt();
  const today = useAppSelector(selectToday);
  const competitions = useAppSelector((state) => selectArtCompetitions(state, art));
  const stats = useAppSelector((state) => selectArtMatchStats(state, art));
  const [upcoming, past] = partition(competitions, (competition) => isUpcoming(competition, today));
  past.reverse();

  const header = (
    <View style={styles.header}>
      {past.length > 0 || hasRecord(stats) ? <RecordSummary art={art} /> : null}
      {hasRecord(stats) ? (
        <Card>
          <Row
            icon={ChartBar}
            title="Record in detail"
            subtitle="Methods, years and opponents"
            onPress={() => router.push(getArtHref('/competitions/record', art))}
          />
        </Card>
      ) : null}
      {upcoming.length > 0 ? (
        <Section title="Upcoming">
          <Card>
            {upcoming.map((competition) => (
              <CompetitionRow key={competition.id} competition={competition} />
            ))}
          </Card>
        </Section>
      ) : null}
      {past.length > 0 ? <SectionHeader title="Past" /> : null}
    </View>
  );
  return (
    <Sheet
      title="Competitions"
      layout="fill"
      footer={
        <Button
          label="Add competition"
          onPress={() => router.push(getArtHref('/competitions/edit', art))}
        />
      }
    >
      <ArtChips art={art} />
      {competitions.length === 0 ? (
        <EmptyState
          icon={Trophy}
          title={`No ${getArtLabel(art)} competitions yet`}
          message="Add one to count down to, or a past result."
        />
      ) : (
        <SheetList
          key={art}
          data={past}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={header}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === past.length - 1}>
              <CompetitionRow competition={item} />
            </CardSegment>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } });
