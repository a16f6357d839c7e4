import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { useIsCompact } from '@/components/hooks/use-is-compact';
import { DisplayText } from '@/components/text/display-text';
import { formatShortDay } from '@/domain/dates/format';
import { getSessionTitle } from '@/domain/sessions/labels';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectToday } from '@/store/selectors';
import { colors, sizes, spacing } from '@/theme';

const SESSION_COUNT = 3;
const COMPACT_ROW_HEIGHT = 32;

export function RecentSessions(): ReactElement {
  const sessions = useAppSelector(selectSessions).slice(-SESSION_COUNT).reverse();
  const today = useAppSelector(selectToday);
  const height = useIsCompact() ? COMPACT_ROW_HEIGHT : sizes.touchTarget;
  return (
    <View style={styles.list}>
      {sessions.map((session, index) => (
        <Touchable
          key={session.id}
          onPress={() => router.navigate(`/sessions/${session.id}`)}
          style={[styles.row, { height }, index > 0 && styles.divided]}
        >
          <DisplayText size="row" numberOfLines={1} style={styles.title}>
            {getSessionTitle(session)}
          </DisplayText>
          <DisplayText size="label" color="displayDim">
            {formatShortDay(session.localDate, today)}
          </DisplayText>
          <DisplayText size="label" color="displayDim" align="right" style={styles.duration}>
            {`${session.durationMin} min`}
          </DisplayText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.displayUnlit },
  title: { flex: 1 },
  duration: { minWidth: 60 },
});
