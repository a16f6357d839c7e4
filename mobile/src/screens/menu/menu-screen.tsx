import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Bandage from 'lucide-react-native/icons/bandage';
import FileDown from 'lucide-react-native/icons/file-down';
import Settings from 'lucide-react-native/icons/settings';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/controls/button-row';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Tile } from '@/components/layout/tile';
import { Sheet } from '@/components/sheet/sheet';
import { isActiveOn } from '@/domain/injuries/pain';
import { CampsMenuTile } from '@/screens/camps/camps-menu-tile';
import { GymMenuTile } from '@/screens/gym/gym-menu-tile';
import { MartialArtsMenuCard } from '@/screens/martial-arts/martial-arts-menu-card';
import { INSUFFICIENT_DATA } from '@/screens/readiness/readiness-labels';
import { StrengthMenuTile } from '@/screens/strength/strength-menu-tile';
import { useAppSelector } from '@/store/hooks';
import { selectTodayReadiness } from '@/store/selectors';

export function MenuScreen(): ReactElement {
  const { date, score, load } = useAppSelector(selectTodayReadiness);
  const injuries = useAppSelector((state) => state.records.injury);
  const activeInjuryCount = injuries.filter((injury) => isActiveOn(injury, date)).length;
  return (
    <Sheet title="Roundbook" layout="fit" dismissIcon="close">
      <MartialArtsMenuCard />
      <ButtonRow>
        <Tile
          title="Readiness"
          subtitle={score === null ? INSUFFICIENT_DATA : `${score} today`}
          icon={Activity}
          iconColor="green"
          onPress={() => router.navigate('/readiness')}
        />
        <StrengthMenuTile />
      </ButtonRow>
      <ButtonRow>
        <CampsMenuTile />
        <GymMenuTile />
      </ButtonRow>
      <Card>
        <Row
          icon={Bandage}
          title="Injuries"
          detail={activeInjuryCount > 0 ? `${activeInjuryCount} active` : undefined}
          onPress={() => router.navigate('/injuries')}
        />
        <Row
          icon={TreePalm}
          title="Time away"
          detail={load.isAbsenceDay ? 'Away now' : undefined}
          onPress={() => router.navigate('/time-away')}
        />
        <Row icon={FileDown} title="Import" onPress={() => router.navigate('/import')} />
        <Row icon={Settings} title="Settings" onPress={() => router.navigate('/settings')} />
      </Card>
    </Sheet>
  );
}
