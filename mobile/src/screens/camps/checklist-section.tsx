import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icons/icon';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { colors, radii, sizes } from '@/theme';
import type { Camp } from '@/types/records';

import { ChecklistSheet } from './checklist-sheet';
import { useChecklistToggle } from './use-checklist-toggle';

const CHECKBOX_SIZE = 28;

export function ChecklistSection({ camp, title }: { camp: Camp; title: string }): ReactElement {
  const toggleItem = useChecklistToggle(camp.id);
  const [isEditing, setIsEditing] = useState(false);
  const { checklist } = camp;
  const doneCount = checklist.filter(({ isDone }) => isDone).length;
  return (
    <Section
      title={title}
      detail={checklist.length > 0 ? `${doneCount} of ${checklist.length}` : undefined}
      detailColor={doneCount === checklist.length ? 'green' : 'displayDim'}
    >
      <Card>
        {checklist.map(({ id, text, isDone }) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-label={text}
            aria-checked={isDone}
            haptic="selection"
            onPress={() => toggleItem(id)}
          >
            <Row
              title={text}
              titleColor={isDone ? 'muted' : 'text'}
              titleLineCount={0}
              leading={
                <View style={[styles.checkbox, isDone && styles.checked]}>
                  {isDone ? <Icon icon={Check} color="onLight" size={sizes.iconSmall} /> : null}
                </View>
              }
            />
          </Touchable>
        ))}
        <Row
          title="Edit checklist"
          titleColor="accent"
          hasChevron={false}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      {isEditing ? <ChecklistSheet camp={camp} onDismiss={() => setIsEditing(false)} /> : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.lampOff,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.green, backgroundColor: colors.green },
});
