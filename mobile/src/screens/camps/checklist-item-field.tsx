import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { FormTextField } from '@/components/form/form-fields';
import { Row } from '@/components/layout/row';
import { colors, radii, spacing } from '@/theme';
import { LIMITS } from '@/types/limits.generated';

const PLACEHOLDER = 'Something to do or pack';

interface ChecklistItemFieldProps {
  index: number;
  isEditing: boolean;
  onEdit: () => void;
  onRemove: () => void;
}

/** A text input cannot wrap on one line, so the item is plain text until it is edited. */
export function ChecklistItemField({
  index,
  isEditing,
  onEdit,
  onRemove,
}: ChecklistItemFieldProps): ReactElement {
  const name = `items.${index}.text`;
  const text: string = useWatch({ name });
  const removeButton = (
    <IconButton
      icon={X}
      label={`Remove item ${index + 1}`}
      color="muted"
      background="transparent"
      onPress={onRemove}
    />
  );
  return isEditing ? (
    <FormTextField
      name={name}
      label={`Item ${index + 1}`}
      isLabelHidden
      autoFocus
      placeholder={PLACEHOLDER}
      maxLength={LIMITS.ChecklistItem.text.maxLength}
      suffix={removeButton}
    />
  ) : (
    <View style={styles.item}>
      <Touchable accessibilityHint="Edits this item" onPress={onEdit} style={styles.text}>
        <Row title={text || PLACEHOLDER} titleColor={text ? 'text' : 'muted'} titleLineCount={0} />
      </Touchable>
      {removeButton}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingRight: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1 },
});
