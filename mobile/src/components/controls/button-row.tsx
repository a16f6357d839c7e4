import { Children, createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** True inside a `ButtonRow`, where a button grows as tall as a neighbour whose label wraps. */
export const ButtonRowContext = createContext(false);

/** Lays its children out side by side at equal widths. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ButtonRowContext value>
      <View style={styles.row}>
        {Children.map(children, (child) =>
          child ? <View style={styles.cell}>{child}</View> : null,
        )}
      </View>
    </ButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
