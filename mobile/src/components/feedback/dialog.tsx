import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, shadows, spacing } from '@/theme';

import { Button } from '../controls/button';
import { PressGuardContext } from '../controls/press-guard-context';
import { Text } from '../text/text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that Undo cannot reverse. */
export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durations.content}
      animationOutTiming={durations.press}
      backdropOpacity={1}
      backdropTransitionOutTiming={durations.press}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={styles.backdrop} />
      }
      onBackButtonPress={onCancel}
      statusBarTranslucent
      style={{ marginTop: insets.top + spacing.sm, marginBottom: insets.bottom + spacing.sm }}
    >
      <View onAccessibilityEscape={onCancel} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Text variant="stat" role="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </ScrollView>
        <PressGuardContext value={null}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </PressGuardContext>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.modalScrim },
  dialog: {
    flexShrink: 1,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
    gap: spacing.sm,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
});
