import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme';

/** True on short phones, where the hardware screens shrink. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < sizes.compactWindowHeight;
}
