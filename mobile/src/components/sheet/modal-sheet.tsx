import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors } from '@/theme';

import { PressGuardContext } from '../controls/press-guard-context';
import { ToastHost } from '../feedback/toast-host';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

/** A picker or small form over the current screen. Mount it to open it. */
export function ModalSheet({
  layout = 'fit',
  ...props
}: SheetFrameProps & { onDismiss: () => void }): ReactElement {
  return (
    <Modal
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
