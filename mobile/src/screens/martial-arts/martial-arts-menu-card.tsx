import { capitalize } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltGraphic } from '@/components/belt/belt-graphic';
import { Touchable } from '@/components/controls/touchable';
import { getArtIcon } from '@/components/icons/art-icon';
import { Row } from '@/components/layout/row';
import { getRankNoun } from '@/domain/ranks/arts';
import { resolveRank } from '@/domain/ranks/ranks';
import { useAppSelector } from '@/store/hooks';
import { selectPrimaryArt, selectPromotions } from '@/store/martial-arts';
import { colors, radii, spacing } from '@/theme';

export function MartialArtsMenuCard(): ReactElement {
  const art = useAppSelector(selectPrimaryArt);
  const belt = useAppSelector((state) => selectPromotions(state, art)).at(-1);
  const hasBelts = belt !== undefined || getRankNoun(art) === 'belt';
  return (
    <Touchable
      aria-label="Martial arts"
      onPress={() => router.push('/martial-arts')}
      style={styles.card}
    >
      {hasBelts ? (
        <View style={styles.belt}>
          <BeltGraphic
            rank={belt ? resolveRank(belt) : null}
            stripeCount={belt?.stripeCount}
            size="medium"
          />
        </View>
      ) : null}
      <Row
        icon={hasBelts ? undefined : getArtIcon(art)}
        iconColor="accent"
        title="Martial arts"
        subtitle={`${hasBelts ? `${capitalize(getRankNoun(art))}s` : 'Record'}, skills, competitions, sparring`}
        hasChevron
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, borderRadius: radii.card, backgroundColor: colors.card },
  belt: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
