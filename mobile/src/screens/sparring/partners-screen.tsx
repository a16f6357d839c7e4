import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/icon-button';
import { SearchField } from '@/components/controls/search-field';
import { EmptyState } from '@/components/feedback/empty-state';
import { CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SectionHeader } from '@/components/layout/section';
import { Sheet } from '@/components/sheet/sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { formatDay } from '@/domain/dates/format';
import { listPartnerOverviews, type PartnerOverview } from '@/domain/sparring/partner-stats';
import { formatCount } from '@/domain/text/numbers';
import { createSearchMatcher, normalizeText } from '@/domain/text/search';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { selectNoteEntries, selectPartners } from '@/store/sparring';
import { spacing } from '@/theme';

import { PartnerAvatar } from './partner-avatar';

const ADD_ACTION = { label: 'Add partner', onPress: () => router.push('/partners/edit') };

function PartnerRow({ overview }: { overview: PartnerOverview }): ReactElement {
  const { partner, lastDate, roundCount, landedCount, concededCount } = overview;
  const today = useAppSelector(selectToday);
  return (
    <Row
      leading={<PartnerAvatar name={partner.name} partner={partner} />}
      title={partner.name}
      subtitle={
        lastDate
          ? `${formatCount(roundCount, 'round')}, ${formatDay(lastDate, today)}`
          : 'No rounds yet'
      }
      value={lastDate ? `${landedCount} – ${concededCount}` : undefined}
      onPress={() => router.push(`/partners/${partner.id}`)}
    />
  );
}

export function PartnersScreen(): ReactElement {
  const partners = useAppSelector(selectPartners);
  const entries = useAppSelector(selectNoteEntries);
  const [query, setQuery] = useState('');
  const overviews = useMemo(() => listPartnerOverviews(partners, entries), [partners, entries]);
  const matchesQuery = createSearchMatcher(query);
  const matches = overviews.filter(({ partner }) => matchesQuery(normalizeText(partner.name)));
  return (
    <Sheet title="Partners" layout="fill" action={<IconButton icon={Plus} {...ADD_ACTION} />}>
      {partners.length === 0 ? (
        <EmptyState
          icon={Users}
          title="No partners yet"
          message="Type a name when you log sparring, or add one here."
          action={ADD_ACTION}
        />
      ) : (
        <>
          <SearchField label="Search partners" value={query} onChangeText={setQuery} />
          <SheetList
            key={query}
            data={matches}
            keyExtractor={({ partner }) => partner.id}
            ListHeaderComponent={
              matches.length > 0 ? (
                <View style={styles.header}>
                  <SectionHeader title="Recent" detail="You – them" />
                </View>
              ) : null
            }
            ListEmptyComponent={<EmptyState icon={SearchX} title="No partners match" />}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
                <PartnerRow overview={item} />
              </CardSegment>
            )}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
