import type { TechniqueIndex } from '@/domain/techniques/technique-index';
import { useAppSelector } from '@/store/hooks';
import { selectTechniqueIndex } from '@/store/techniques';

export function useTechniqueIndex(art: string): TechniqueIndex {
  return useAppSelector((state) => selectTechniqueIndex(state, art));
}
