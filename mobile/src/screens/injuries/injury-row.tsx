import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout/row';
import { Text } from '@/components/text/text';
import { formatDateRange } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import { getInjuryTitle } from '@/domain/injuries/injury';
import { getPainOn } from '@/domain/injuries/pain';
import { INJURY_PENALTY, PENALTY_PAIN_THRESHOLD } from '@/domain/readiness/score';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Injury } from '@/types/records';

/** An injury as it stood on `date`, with its readiness penalty. */
export function ActiveInjuryRow({
  injury,
  date,
}: {
  injury: Injury;
  date: LocalDate;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const pain = getPainOn(injury, date);
  return (
    <Row
      icon={Bandage}
      iconColor="amber"
      title={getInjuryTitle(injury)}
      subtitle={`Pain ${pain}, since ${formatDateRange(injury.startedAt, injury.startedAt, today)}`}
      trailing={
        pain >= PENALTY_PAIN_THRESHOLD ? (
          <Text variant="chip" color="amber">
            {`−${INJURY_PENALTY} points`}
          </Text>
        ) : null
      }
      hasChevron
      onPress={() => router.push(`/injuries/${injury.id}`)}
    />
  );
}

export function InjuryRow({ injury }: { injury: Injury }): ReactElement {
  const today = useAppSelector(selectToday);
  if (injury.resolvedAt === null) return <ActiveInjuryRow injury={injury} date={today} />;
  return (
    <Row
      icon={Bandage}
      iconColor="muted"
      title={getInjuryTitle(injury)}
      subtitle={formatDateRange(injury.startedAt, injury.resolvedAt, today)}
      onPress={() => router.push(`/injuries/${injury.id}`)}
    />
  );
}
