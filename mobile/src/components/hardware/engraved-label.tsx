import type { ReactElement } from 'react';

import { type ColorName, MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { Text } from '../text/text';

export function EngravedLabel({
  children,
  color = 'housingCaption',
}: {
  children: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Text
      variant="engraved"
      color={color}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
    >
      {children}
    </Text>
  );
}
