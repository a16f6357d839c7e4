import { router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';
import { getInjuryTitle } from '@/domain/injuries/injury';
import { getPainOn, isHeadInjury } from '@/domain/injuries/pain';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { useActiveInjuries } from './use-active-injuries';

/** A reminder in the combat logger. It never prevents a save. */
export function InjuryNotice(): ReactElement | null {
  const today = useAppSelector(selectToday);
  const injuries = useActiveInjuries(today);
  if (injuries.length === 0) return null;

  const summary = injuries
    .map((injury) => `${getInjuryTitle(injury)}, pain ${getPainOn(injury, today)}.`)
    .join(' ');
  const headInjury = injuries.find(isHeadInjury);
  return headInjury ? (
    <Notice
      title="Active head injury"
      message={`${summary} Do not train until a doctor has assessed you.`}
      action={{
        label: 'Read the concussion guidance',
        onPress: () => router.push(`/injuries/${headInjury.id}`),
      }}
    />
  ) : (
    <Notice
      tone="info"
      icon={Bandage}
      title={injuries.length === 1 ? 'Active injury' : 'Active injuries'}
      message={summary}
    />
  );
}
