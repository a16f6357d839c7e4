import { type ReactElement, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Housing } from '@/components/hardware/housing';
import { SheetFrame, type SheetFrameProps } from '@/components/sheet/sheet-frame';

/** A sheet outside the navigator, for sign-in, onboarding and fatal errors. */
export function StandaloneSheet(props: SheetFrameProps): ReactElement {
  const { onDismiss } = props;
  useEffect(() => {
    if (!onDismiss) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <>
      <Housing isDimmed />
      <View style={StyleSheet.absoluteFill}>
        <SheetFrame testID="active-screen" {...props} />
      </View>
    </>
  );
}
