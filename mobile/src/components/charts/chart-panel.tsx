import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';

import { DisplayText } from '../text/display-text';

interface PanelCaptionProps {
  title: string;
  titleColor?: ColorName;
  detail?: string;
}

/** A line of display text at each edge: a panel's heading, or the ends of an axis. */
export function PanelCaption({
  title,
  titleColor = 'displayDim',
  detail = '',
}: PanelCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <DisplayText size="label" color={titleColor} numberOfLines={1} style={styles.title}>
        {title}
      </DisplayText>
      <DisplayText size="label" color="displayDim">
        {detail}
      </DisplayText>
    </View>
  );
}

export function ChartPanel({
  children,
  title,
  ...caption
}: Partial<PanelCaptionProps> & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.panel}>
      {title ? <PanelCaption title={title} {...caption} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
    gap: spacing.md,
  },
  caption: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});
