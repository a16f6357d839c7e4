import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/controls/icon-button';
import { sanitizeText } from '@/domain/text/sanitize';
import { coachInput } from '@/store/coach';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, MAX_FONT_SCALE, radii, spacing, textStyles } from '@/theme';
import { LIMITS } from '@/types/limits.generated';

const MAX_LINE_COUNT = 4;

interface ComposerProps {
  canSend: boolean;
  onSend: () => void;
}

/** The message field. It grows with its text, which survives a dismissal or a restart. */
export function Composer({ canSend, onSend }: ComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const input = useAppSelector(coachInput.select);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <TextInput
        aria-label="Message"
        placeholder="Ask about your training"
        multiline
        numberOfLines={input === '' ? 1 : undefined}
        value={input}
        maxLength={LIMITS.CoachRequest.message.maxLength}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        onChangeText={(text) => dispatch(coachInput.save(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <IconButton
        icon={ArrowUp}
        label="Send"
        color="onLight"
        background="light"
        isDisabled={!canSend || sanitizeText(input) === ''}
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.display,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  focused: { borderColor: colors.muted },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_LINE_COUNT * textStyles.body.lineHeight + 2 * spacing.md,
    paddingVertical: spacing.md - 1,
    paddingHorizontal: 0,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
