import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** Rows with a divider between each two children. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card for free content. */
export function PaddedCard({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

interface CardSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card inside a virtualized list. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps): ReactElement {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {isFirst ? null : <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.divider },
  segment: { backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
