import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Touchable } from '../controls/touchable';
import { DisplayText } from '../text/display-text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  detailColor?: ColorName;
  /** Turns `detail` into a link. */
  onPressDetail?: () => void;
}

export function SectionHeader({
  title,
  detail,
  detailColor = 'displayDim',
  onPressDetail,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <DisplayText color="displayDim" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </DisplayText>
      {detail && onPressDetail ? (
        <Touchable aria-label={`${title}: ${detail}`} hitSlop={spacing.lg} onPress={onPressDetail}>
          <DisplayText color="accent">{detail}</DisplayText>
        </Touchable>
      ) : null}
      {detail && !onPressDetail ? (
        <DisplayText color={detailColor} align="right" style={styles.detail}>
          {detail}
        </DisplayText>
      ) : null}
    </View>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { maxWidth: '66%' },
});
