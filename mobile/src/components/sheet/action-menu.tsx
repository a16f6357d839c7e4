import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../controls/icon-button';
import type { IconComponent } from '../icons/icon';
import { Card } from '../layout/card';
import { Row } from '../layout/row';
import { ModalSheet } from './modal-sheet';

export interface MenuAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  label?: string;
}

/** The "…" button and its list of actions. */
export function ActionMenu({
  title,
  actions,
  label = 'More actions',
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedAction, setSelectedAction] = useState<MenuAction | null>(null);

  function runSelectedAction(): void {
    setIsOpen(false);
    setSelectedAction(null);
    selectedAction?.onPress();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ModalSheet
          title={title}
          isVisible={!selectedAction}
          onHidden={runSelectedAction}
          onDismiss={() => setIsOpen(false)}
        >
          <Card>
            {actions.map((action) => (
              <Row
                key={action.label}
                title={action.label}
                titleColor={action.isDestructive ? 'accent' : 'text'}
                icon={action.icon}
                iconColor={action.isDestructive ? 'accent' : 'text'}
                hasChevron={false}
                onPress={() => setSelectedAction(action)}
              />
            ))}
          </Card>
        </ModalSheet>
      ) : null}
    </>
  );
}
