import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { Text } from '@/components/text/text';
import { findOpponent } from '@/domain/competitions/breakdown';
import { formatRecord } from '@/domain/competitions/labels';
import { createSearchMatcher, normalizeText } from '@/domain/text/search';
import { useAppSelector } from '@/store/hooks';
import { selectOpponents } from '@/store/martial-arts';
import { spacing } from '@/theme';
import { LIMITS } from '@/types/limits.generated';

import type { MatchValues } from './match-form';

const SUGGESTION_COUNT = 6;

/** Suggests earlier opponents, so one person keeps one spelling and one head-to-head record. */
export function OpponentField({ art }: { art: string }): ReactElement {
  const name = useWatch<MatchValues, 'opponent'>({ name: 'opponent' });
  const opponents = useAppSelector((state) => selectOpponents(state, art));
  const knownOpponent = findOpponent(opponents, name);
  const isMatch = createSearchMatcher(name);
  const options = opponents
    .filter(({ label }) => isMatch(normalizeText(label)))
    .slice(0, SUGGESTION_COUNT)
    .map(({ label }) => ({ value: label, label }));
  return (
    <>
      <FormTextField
        name="opponent"
        label="Opponent"
        autoCapitalize="words"
        autoCorrect={false}
        {...LIMITS.CompetitionMatch.opponent}
      />
      {knownOpponent ? (
        <Text variant="caption" color="muted" style={styles.record}>
          {`Head to head: ${formatRecord(knownOpponent.stats)}`}
        </Text>
      ) : null}
      {!knownOpponent && name !== '' && options.length > 0 ? (
        <FormChipSelect name="opponent" label="Earlier opponents" options={options} isScrollable />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ record: { paddingHorizontal: spacing.sm } });
