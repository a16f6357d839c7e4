import { useMemo } from 'react';

import { findActiveCamp } from '@/domain/camps/camp';
import { findLastCountedWeighIn, listCampWeighIns } from '@/domain/camps/weight-progress';
import { getWeightUnit, type WeightUnit } from '@/domain/units/weight';
import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/selectors';
import type { Camp, WeighIn } from '@/types/records';

export function useActiveCamp(): Camp | undefined {
  return useAppSelector((state) => findActiveCamp(state.records.camp, state.today));
}

/** Oldest first. */
export function useCampWeighIns(camp: Camp): WeighIn[] {
  const weighIns = useAppSelector((state) => state.records.weighIn);
  return useMemo(() => listCampWeighIns(weighIns, camp), [weighIns, camp]);
}

export function useLastCountedWeighIn(camp: Camp): WeighIn | undefined {
  return findLastCountedWeighIn(useCampWeighIns(camp), camp);
}

export function useWeightUnit(): WeightUnit {
  return getWeightUnit(useAppSelector(selectUnitSystem));
}
