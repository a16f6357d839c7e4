import { router, useIsFocused, useNavigation } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';

import { PressGuardContext } from '@/components/controls/press-guard-context';
import { ControlRow } from '@/components/hardware/control-row';
import { Housing } from '@/components/hardware/housing';
import { PrimaryButton } from '@/components/hardware/primary-button';
import { RaisedButton } from '@/components/hardware/raised-button';
import { BeltBanner } from '@/screens/martial-arts/belt-banner';

import { DashboardDisplay } from './dashboard-display';
import { SyncBadge } from './sync-badge';
import { WeekIndicator } from './week-indicator';

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Housing isDimmed={!useIsFocused()}>
      <ControlRow>
        <RaisedButton label="Menu" icon={Menu} onPress={() => router.navigate('/menu')} />
        <WeekIndicator />
        <RaisedButton label="History" icon={History} onPress={() => router.navigate('/history')} />
      </ControlRow>
      <SyncBadge />
      <PressGuardContext value={navigation.isFocused}>
        <DashboardDisplay />
        <BeltBanner />
      </PressGuardContext>
      <ControlRow>
        <RaisedButton
          shape="labelled"
          label="Speak"
          icon={Mic}
          onPress={() => router.navigate('/speak')}
        />
        <PrimaryButton label="Log" onPress={() => router.navigate('/log')} />
        <RaisedButton
          shape="labelled"
          label="Coach"
          icon={MessageCircle}
          onPress={() => router.navigate('/coach')}
        />
      </ControlRow>
    </Housing>
  );
}
