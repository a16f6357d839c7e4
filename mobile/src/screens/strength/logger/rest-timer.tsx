import { clamp } from 'es-toolkit';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelCaption } from '@/components/charts/chart-panel';
import { SegmentMeter } from '@/components/charts/segment-meter';
import { Chip } from '@/components/controls/chip';
import { DisplayText } from '@/components/text/display-text';
import { formatClock } from '@/domain/dates/format';
import { useServices } from '@/services/services-context';
import { colors, radii, spacing } from '@/theme';

import type { NextSet } from './next-set';
import { useNowMs } from './use-now-ms';
import type { RestPeriod } from './workout-form';

const ADJUSTMENT_SEC = 15;
const SEGMENT_COUNT = 24;
/** A rest that ended longer ago, while the app was away, does not ring. */
const MAX_CUE_DELAY_MS = 3_000;

interface RestTimerProps {
  rest: RestPeriod;
  nextSet: NextSet | null;
  onChange: (rest: RestPeriod | null) => void;
}

export function RestTimer({ rest, nextSet, onChange }: RestTimerProps): ReactElement {
  const { timerAlerts } = useServices();
  const nowMs = useNowMs();
  const remainingSec = clamp(Math.ceil((rest.endMs - nowMs) / 1000), 0, rest.durationSec);

  const finishRest = useEffectEvent(() => {
    if (nowMs - rest.endMs < MAX_CUE_DELAY_MS) void timerAlerts.playCue('start');
    onChange(null);
  });
  useEffect(() => {
    if (remainingSec === 0) finishRest();
  }, [remainingSec]);

  function adjustRest(deltaSec: number): void {
    const durationSec = Math.max(rest.durationSec, remainingSec + deltaSec);
    onChange(
      remainingSec + deltaSec > 0
        ? { ...rest, endMs: rest.endMs + deltaSec * 1000, durationSec }
        : null,
    );
  }

  const label = `Rest: ${formatClock(remainingSec)} left`;
  return (
    <View style={styles.panel}>
      <PanelCaption
        title={nextSet ? `Next: ${nextSet.exerciseName}` : 'Rest'}
        detail={nextSet?.setText}
      />
      <View style={styles.row}>
        <View aria-hidden style={styles.time}>
          <DisplayText size="heading">{formatClock(remainingSec)}</DisplayText>
        </View>
        <Chip
          label={`−${ADJUSTMENT_SEC}`}
          accessibilityLabel={`Rest ${ADJUSTMENT_SEC} seconds less`}
          onPress={() => adjustRest(-ADJUSTMENT_SEC)}
        />
        <Chip
          label={`+${ADJUSTMENT_SEC}`}
          accessibilityLabel={`Rest ${ADJUSTMENT_SEC} seconds more`}
          onPress={() => adjustRest(ADJUSTMENT_SEC)}
        />
        <Chip label="Skip" accessibilityLabel="Skip rest" onPress={() => onChange(null)} />
      </View>
      <SegmentMeter
        label={label}
        color="green"
        litCount={Math.ceil((remainingSec / rest.durationSec) * SEGMENT_COUNT)}
        segmentCount={SEGMENT_COUNT}
        segmentHeight={spacing.xs}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
    gap: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flex: 1 },
});
