import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Gauge from 'lucide-react-native/icons/gauge';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';

import type { IconComponent } from '@/components/icons/icon';
import { findActiveCamp } from '@/domain/camps/camp';
import { useAppSelector } from '@/store/hooks';
import type { ColorName } from '@/theme';

interface Preset {
  text: string;
  icon: IconComponent;
  color: ColorName;
}

const PRESETS: Preset[] = [
  { text: 'Review my week', icon: CalendarCheck, color: 'green' },
  { text: 'Review my sparring', icon: Swords, color: 'accent' },
  { text: 'Plan next week', icon: CalendarPlus, color: 'blue' },
  { text: 'Should I go lighter today?', icon: Gauge, color: 'amber' },
];

export function usePresets(): Preset[] {
  const camp = useAppSelector((state) => findActiveCamp(state.records.camp, state.today));
  if (!camp) return PRESETS;
  return [...PRESETS, { text: `Prepare for ${camp.name}`, icon: Trophy, color: 'gold' }];
}
