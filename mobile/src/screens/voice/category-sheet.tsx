import type { ReactElement } from 'react';

import { CATEGORY_ICONS } from '@/components/icons/discipline-icons';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { CATEGORIES, type Category, CATEGORY_LABELS } from '@/domain/sessions/disciplines';

interface CategorySheetProps {
  onSelect: (category: Category) => void;
  onDismiss: () => void;
}

export function CategorySheet({ onSelect, onDismiss }: CategorySheetProps): ReactElement {
  return (
    <ModalSheet title="What did you train?" onDismiss={onDismiss}>
      <Card>
        {CATEGORIES.map((category) => (
          <Row
            key={category}
            title={CATEGORY_LABELS[category]}
            icon={CATEGORY_ICONS[category]}
            onPress={() => {
              onDismiss();
              onSelect(category);
            }}
          />
        ))}
      </Card>
    </ModalSheet>
  );
}
