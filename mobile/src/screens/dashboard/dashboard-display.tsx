import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayPanel } from '@/components/hardware/display-panel';
import { useIsCompact } from '@/components/hooks/use-is-compact';
import { DisplayText } from '@/components/text/display-text';
import { formatDay } from '@/domain/dates/format';
import { BAND_LABELS } from '@/domain/readiness/score';
import { CampCountdown } from '@/screens/camps/camp-countdown';
import { getBandColor } from '@/screens/readiness/readiness-labels';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectTodayReadiness } from '@/store/selectors';
import { spacing } from '@/theme';

import { ReadinessGauge } from './readiness-gauge';
import { RecentSessions } from './recent-sessions';

export function DashboardDisplay(): ReactElement {
  const readiness = useAppSelector(selectTodayReadiness);
  const hasSessions = useAppSelector((state) => selectSessions(state).length > 0);
  const { date, band, load } = readiness;
  const gap = useIsCompact() ? spacing.sm : spacing.md;
  return (
    <DisplayPanel>
      <View style={[styles.content, { gap }]}>
        <View style={styles.header}>
          <DisplayText color="displayDim">{formatDay(date, date)}</DisplayText>
          {load.isAbsenceDay ? <DisplayText color="blue">Away</DisplayText> : null}
          {band ? (
            <DisplayText color={getBandColor(readiness)}>{BAND_LABELS[band]}</DisplayText>
          ) : null}
        </View>
        <ReadinessGauge readiness={readiness} showsLoad={hasSessions} />
        <CampCountdown />
        {hasSessions ? (
          <RecentSessions />
        ) : (
          <DisplayText size="heading" align="center" allowFontScaling={false} style={styles.prompt}>
            {'Log your\nfirst session.'}
          </DisplayText>
        )}
      </View>
    </DisplayPanel>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  prompt: { marginBottom: spacing.xl },
});
