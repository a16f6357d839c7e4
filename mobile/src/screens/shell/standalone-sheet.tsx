import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Housing } from '@/components/hardware/housing';
import { useBackHandler } from '@/components/hooks/use-back-handler';
import { SheetFrame, type SheetFrameProps } from '@/components/sheet/sheet-frame';

/** A sheet outside the navigator, for sign-in, onboarding and fatal errors. */
export function StandaloneSheet(props: SheetFrameProps): ReactElement {
  useBackHandler(props.onDismiss);
  return (
    <>
      <Housing isDimmed />
      <View style={StyleSheet.absoluteFill}>
        <SheetFrame testID="active-screen" {...props} />
      </View>
    </>
  );
}
