import { type Href, router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/controls/icon-button';
import { DISCIPLINE_ICONS } from '@/components/icons/discipline-icons';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { getArtLabel, getRankNoun } from '@/domain/ranks/arts';

import { ArtPickerSheet } from './art-picker-sheet';
import { getArtHref } from './use-art';

/** The profile's plus button. */
export function AddMenu({ art }: { art: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [isPickingArt, setIsPickingArt] = useState(false);

  function closeMenu(): void {
    setIsOpen(false);
    setIsPickingArt(false);
  }

  function openRoute(href: Href): void {
    closeMenu();
    router.push(href);
  }

  return (
    <>
      <IconButton icon={Plus} label="Add" onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ModalSheet title={getArtLabel(art)} onDismiss={closeMenu}>
          <Card>
            <Row
              icon={Award}
              title={`New ${getRankNoun(art)}`}
              onPress={() => openRoute(getArtHref('/belts/edit', art))}
            />
            <Row
              icon={Trophy}
              title="New competition"
              onPress={() => openRoute(getArtHref('/competitions/edit', art))}
            />
            <Row
              icon={DISCIPLINE_ICONS.bjj}
              title="Another art"
              onPress={() => setIsPickingArt(true)}
            />
          </Card>
          {/* Nested, because iOS cannot present a modal while a sibling is being dismissed. */}
          {isPickingArt ? (
            <ArtPickerSheet
              onSelect={(nextArt) => {
                closeMenu();
                router.setParams({ art: nextArt });
              }}
              onDismiss={() => setIsPickingArt(false)}
            />
          ) : null}
        </ModalSheet>
      ) : null}
    </>
  );
}
