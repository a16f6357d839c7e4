import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { DisplayText } from '@/components/text/display-text';
import { Text } from '@/components/text/text';
import { IMPORT_SOURCE_LABELS } from '@/domain/profile/import-sources';
import { formatCount } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';
import { sizes, spacing } from '@/theme';
import type { ImportSource } from '@/types/records';

import { EXPORT_GUIDES } from './export-guides';

/** One source and the steps to get its export. */
export function SourceCard({ source }: { source: ImportSource }): ReactElement {
  const { icon, color, contents, steps } = EXPORT_GUIDES[source];
  const sessions = useAppSelector(selectSessions);
  const importedCount = sumBy(sessions, (session) => Number(session.source === `csv_${source}`));
  return (
    <Card>
      <Row
        icon={icon}
        iconColor={color}
        title={IMPORT_SOURCE_LABELS[source]}
        subtitle={
          importedCount > 0 ? `${formatCount(importedCount, 'session')} imported` : contents
        }
        subtitleColor={importedCount > 0 ? 'green' : 'muted'}
      />
      <View style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <DisplayText color="displayDim" align="center" style={styles.number}>
              {index + 1}
            </DisplayText>
            <Text variant="caption" style={styles.text}>
              {step}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { padding: spacing.lg, gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  number: { width: sizes.iconBadge },
  text: { flex: 1 },
});
