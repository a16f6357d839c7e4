import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { ColumnChart } from '@/components/charts/column-chart';
import { DISCIPLINE_ICONS } from '@/components/icons/discipline-icons';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { DisplayText } from '@/components/text/display-text';
import { formatDate, formatDateRange } from '@/domain/dates/format';
import { addDays, type LocalDate } from '@/domain/dates/local-date';
import { listDisciplineLoads, listWeekLoads, type WeekLoad } from '@/domain/load/load-breakdown';
import type { Readiness } from '@/domain/readiness/readiness';
import { CATEGORY_LABELS, DISCIPLINES, getCategory } from '@/domain/sessions/disciplines';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectReadinessSources, selectToday } from '@/store/selectors';
import { CATEGORY_COLORS, spacing } from '@/theme';

const WEEK_COUNT = 12;

function formatWeek({ weekStart }: WeekLoad, today: LocalDate): string {
  return formatDateRange(weekStart, addDays(weekStart, 6), today);
}

export function WeeklyLoadSection(): ReactElement | null {
  const { sessions, absences } = useAppSelector(selectReadinessSources);
  const today = useAppSelector(selectToday);
  const weeks = useMemo(
    () => listWeekLoads(sessions, absences, today, WEEK_COUNT),
    [sessions, absences, today],
  );
  const [selectedWeekStart, setSelectedWeekStart] = useState<LocalDate>();
  const week =
    weeks.find(({ weekStart }) => weekStart === selectedWeekStart) ?? weeks[WEEK_COUNT - 1];
  if (weeks.every(({ load }) => load === 0)) return null;

  const columns = weeks.map((item) => ({
    key: item.weekStart,
    label: `${formatWeek(item, today)}: load ${Math.round(item.load)}, chronic ${Math.round(item.chronic)}`,
    parts: item.loadByCategory.map(({ category, load }) => ({
      value: load,
      color: CATEGORY_COLORS[category],
    })),
    marker: item.chronic,
    isSkipped: item.awayDayCount > 0,
  }));
  return (
    <Section title="Load by week">
      <ChartPanel
        title={formatWeek(week, today)}
        titleColor="displayText"
        detail={`Load ${Math.round(week.load)}`}
      >
        <ColumnChart
          summary="Weekly load against chronic load"
          columns={columns}
          height={126}
          selectedKey={week.weekStart}
          onSelect={setSelectedWeekStart}
        />
        <PanelCaption title={formatDate(weeks[0].weekStart, 'd MMM')} detail="This week" />
        <View style={styles.legend}>
          {week.loadByCategory
            .filter(({ load }) => load > 0)
            .map(({ category, load }) => (
              <DisplayText key={category} size="label" color={CATEGORY_COLORS[category]}>
                {`${CATEGORY_LABELS[category]} ${Math.round(load)}`}
              </DisplayText>
            ))}
          <DisplayText size="label">{`Chronic line ${Math.round(week.chronic)}`}</DisplayText>
          {week.awayDayCount > 0 ? (
            <DisplayText
              size="label"
              color="displayDim"
            >{`${formatCount(week.awayDayCount, 'day')} away`}</DisplayText>
          ) : null}
        </View>
      </ChartPanel>
    </Section>
  );
}

export function DisciplineLoadSection({
  day: { date, load },
}: {
  day: Readiness;
}): ReactElement | null {
  const { sessions, absences } = useAppSelector(selectReadinessSources);
  const loads = useMemo(
    () => listDisciplineLoads(sessions, absences, date),
    [sessions, absences, date],
  );
  if (loads.length === 0) return null;
  return (
    <Section title="Load by discipline" detail="Acute">
      <Card>
        {loads.map(({ discipline, acute, chronic }) => (
          <Row
            key={discipline}
            icon={DISCIPLINE_ICONS[discipline]}
            iconColor={CATEGORY_COLORS[getCategory(discipline)]}
            title={DISCIPLINES[discipline].label}
            subtitle={`Chronic ${formatNumber(chronic)}`}
            value={formatNumber(acute)}
          />
        ))}
        <Row
          title="All training"
          subtitle={`Chronic ${formatNumber(load.chronic)}, the weekly average of 28 days`}
          value={formatNumber(load.acute)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
