import { router } from 'expo-router';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout/row';
import { formatCampLength, getCampPhase, getWeighInDate } from '@/domain/camps/camp';
import { formatBodyWeight } from '@/domain/camps/weight-progress';
import { formatCountdown } from '@/domain/competitions/labels';
import { formatDateRange } from '@/domain/dates/format';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Camp } from '@/types/records';

import { useLastCountedWeighIn, useWeightUnit } from './camp-hooks';

export function CampRow({ camp, title = camp.name }: { camp: Camp; title?: string }): ReactElement {
  const today = useAppSelector(selectToday);
  const unit = useWeightUnit();
  const lastWeighIn = useLastCountedWeighIn(camp);
  const phase = getCampPhase(camp, today);
  const isActive = phase === 'training' || phase === 'fightWeek';
  const subtitle =
    phase === 'finished' && lastWeighIn?.date === getWeighInDate(camp)
      ? `${formatCampLength(camp)}, weighed in at ${formatBodyWeight(lastWeighIn.weightKg, unit)}`
      : formatDateRange(camp.startDate, camp.eventDate, today);
  return (
    <Row
      icon={Tent}
      iconColor={isActive ? 'amber' : 'text'}
      title={title}
      subtitle={subtitle}
      detail={isActive ? formatCountdown(camp.eventDate, today) : undefined}
      onPress={() => router.push(`/camps/${camp.id}`)}
    />
  );
}
