import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors } from '@/theme';

import { PressGuardContext } from '../controls/press-guard-context';
import { ToastHost } from '../feedback/toast-host';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

interface ModalSheetProps extends SheetFrameProps {
  onDismiss: () => void;
  /** Set it to false, instead of unmounting, to have `onHidden` called. */
  isVisible?: boolean;
  /** From here on, iOS can present another modal, a file picker or a share sheet. */
  onHidden?: () => void;
}

/**
 * A picker or small form over the current screen. Mount it to open it. iOS presents or dismisses
 * only one modal at a time, so never open or close two in one update.
 */
export function ModalSheet({
  layout = 'fit',
  isVisible = true,
  onHidden,
  ...props
}: ModalSheetProps): ReactElement {
  // Only iOS dismisses asynchronously, and reports the end.
  const isIos = Platform.OS === 'ios';
  const reportHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    if (!isVisible && !isIos) reportHidden();
  }, [isVisible, isIos]);

  return (
    <Modal
      visible={isVisible}
      onDismiss={isIos ? onHidden : undefined}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onDismiss}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <PressGuardContext value={null}>
          <SheetFrame testID="modal-sheet" dismissIcon="close" layout={layout} {...props} />
          <ToastHost />
        </PressGuardContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: colors.modalScrim } });
