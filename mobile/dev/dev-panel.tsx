import { type ReactElement, useEffect, useState } from 'react';
import { Button, DevSettings, Modal, Platform, ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme';

import type { PanelAction } from './fakes/fake';

export const OPEN_PANEL_MESSAGE = 'open-dev-panel';

/** Drives the fakes. It opens from beside the browser preview, or from the phone's dev menu. */
export function DevPanel({ actions }: { actions: PanelAction[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'web') return DevSettings.addMenuItem('Dev panel', () => setIsOpen(true));
    const handleMessage = ({ data }: MessageEvent): void => {
      if (data === OPEN_PANEL_MESSAGE) setIsOpen(true);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        {[...actions, { label: 'Close', run: () => undefined }].map(({ label, run }) => (
          <Button
            key={label}
            title={label}
            color={Platform.OS === 'ios' ? colors.text : colors.control}
            onPress={() => {
              setIsOpen(false);
              void run();
            }}
          />
        ))}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.sheet },
  content: { padding: spacing.xl, paddingTop: spacing.xxl * 2, gap: spacing.sm },
});
