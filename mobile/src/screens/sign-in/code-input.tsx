import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { DisplayText } from '@/components/text/display-text';
import { colors, radii, sizes, spacing } from '@/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Digits that do not fit after `previousCode` replace it, as when a paste follows a wrong code. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isReplacement = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isReplacement ? previousCode.length : 0).slice(0, CODE_LENGTH);
}

/** One invisible input lies over the boxes, so paste and autofill work as in any field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  return (
    <View style={styles.row}>
      {range(CODE_LENGTH).map((index) => (
        <View
          key={index}
          aria-hidden
          style={[styles.box, index === code.length && styles.active, hasError && styles.invalid]}
        >
          <DisplayText size="large">{code[index] ?? ''}</DisplayText>
        </View>
      ))}
      <TextInput
        aria-label="Code"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance="dark"
        value={code}
        // No maxLength: it would cut a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(parseCode(text, code))}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: sizes.sheetHeader,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { borderColor: colors.muted },
  invalid: { borderColor: colors.amber },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
});
