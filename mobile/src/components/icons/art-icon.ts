import { isCombatDiscipline } from '@/domain/ranks/arts';

import { DISCIPLINE_ICONS } from './discipline-icons';
import type { IconComponent } from './icon';

/** An art without a discipline shares BJJ's icon, a figure in a gi. */
export function getArtIcon(art: string): IconComponent {
  return DISCIPLINE_ICONS[isCombatDiscipline(art) ? art : 'bjj'];
}
