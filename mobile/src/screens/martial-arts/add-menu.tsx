import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/controls/icon-button';
import { getArtIcon } from '@/components/icons/art-icon';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { getArtLabel, getRankNoun } from '@/domain/ranks/arts';

import { ArtPicker } from './art-picker';
import { getArtHref } from './use-art';

/** The profile's plus button. */
export function AddMenu({ art }: { art: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [isPickingArt, setIsPickingArt] = useState(false);

  function closeMenu(): void {
    setIsOpen(false);
    setIsPickingArt(false);
  }

  function selectArt(nextArt: string): void {
    closeMenu();
    router.setParams({ art: nextArt });
  }

  function openRoute(pathname: string): void {
    closeMenu();
    router.push(getArtHref(pathname, art));
  }

  return (
    <>
      <IconButton icon={Plus} label="Add" onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ModalSheet title={isPickingArt ? 'Another art' : getArtLabel(art)} onDismiss={closeMenu}>
          {isPickingArt ? (
            <ArtPicker onSelect={selectArt} />
          ) : (
            <Card>
              <Row
                icon={getArtIcon(art)}
                title="Log a session"
                onPress={() => openRoute('/log/combat')}
              />
              <Row
                icon={Trophy}
                title="New competition"
                onPress={() => openRoute('/competitions/edit')}
              />
              <Row
                icon={Award}
                title={`New ${getRankNoun(art)}`}
                onPress={() => openRoute('/belts/edit')}
              />
              <Row icon={Plus} title="Another art" onPress={() => setIsPickingArt(true)} />
            </Card>
          )}
        </ModalSheet>
      ) : null}
    </>
  );
}
