import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Category } from '@/domain/sessions/disciplines';
import { sizes } from '@/theme';
import type { Discipline } from '@/types/records';

import type { IconComponent } from './icon';

// Material glyphs have more padding than Lucide's.
const SIZE_RATIO = 1.1;

function createIcon(name: keyof typeof MaterialCommunityIcons.glyphMap): IconComponent {
  return function DisciplineIcon({ size = sizes.icon, color }) {
    return <MaterialCommunityIcons name={name} size={size * SIZE_RATIO} color={color} />;
  };
}

export const DISCIPLINE_ICONS: Record<Discipline, IconComponent> = {
  bjj: createIcon('karate'),
  mma: createIcon('mixed-martial-arts'),
  muay_thai: createIcon('boxing-glove'),
  boxing: createIcon('boxing-glove'),
  wrestling: createIcon('kabaddi'),
  strength: createIcon('dumbbell'),
  running: createIcon('run'),
  cycling: createIcon('bike'),
  swimming: createIcon('swim'),
  mobility: createIcon('yoga'),
  team_sport: createIcon('soccer'),
  other: createIcon('walk'),
};

export const CATEGORY_ICONS: Record<Category, IconComponent> = {
  combat: DISCIPLINE_ICONS.boxing,
  strength: DISCIPLINE_ICONS.strength,
  endurance: DISCIPLINE_ICONS.running,
  mobility: DISCIPLINE_ICONS.mobility,
  team: DISCIPLINE_ICONS.team_sport,
};
