import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { Notice } from '@/components/feedback/notice';
import { ActionMenu, type MenuAction } from '@/components/sheet/action-menu';
import { Sheet } from '@/components/sheet/sheet';
import { hasWarningSign } from '@/domain/coach/warning-signs';
import { isActiveOn, isHeadInjury } from '@/domain/injuries/pain';
import { coachInput, selectThread, selectUnansweredQuestion } from '@/store/coach';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/selectors';
import type { RootState } from '@/store/state';
import { opacities } from '@/theme';

import { CoachIntro } from './coach-intro';
import { Composer } from './composer';
import { ContextSheet } from './context-sheet';
import { MessageList } from './message-list';
import { usePresets } from './presets';
import { OFFLINE_TITLE } from './reply-status';
import { useCoachActions } from './use-coach-actions';
import { WarningSignsNotice, WarningSignsSheet } from './warning-signs';

function selectNeedsWarning(state: RootState): boolean {
  const lastQuestion = selectThread(state).findLast(({ role }) => role === 'user');
  return (
    hasWarningSign(`${coachInput.select(state)} ${lastQuestion?.text ?? ''}`) ||
    state.records.injury.some((injury) => isActiveOn(injury, state.today) && isHeadInjury(injury))
  );
}

export function CoachScreen(): ReactElement {
  const hasMessages = useAppSelector((state) => selectThread(state).length > 0);
  const hasInput = useAppSelector((state) => coachInput.select(state) !== '');
  const isWaiting = useAppSelector((state) => selectUnansweredQuestion(state)?.isWaiting);
  const isOnline = useAppSelector(selectIsOnline);
  const needsWarning = useAppSelector(selectNeedsWarning);
  const presets = usePresets();
  const { sendPreset, sendInput, retry, clearThread } = useCoachActions();
  const [modal, setModal] = useState<'context' | 'warningSigns' | null>(null);
  const canSend = isOnline && !isWaiting;

  const showContext = (): void => setModal('context');
  const showWarningSigns = (): void => setModal('warningSigns');
  const actions: MenuAction[] = [
    { label: 'View what is sent', icon: Eye, onPress: showContext },
    { label: 'Warning signs', icon: TriangleAlert, onPress: showWarningSigns },
    ...(hasMessages
      ? [{ label: 'Clear conversation', icon: Trash, onPress: clearThread, isDestructive: true }]
      : []),
  ];

  return (
    <Sheet
      title="Coach"
      layout="fill"
      action={<ActionMenu title="Coach" actions={actions} />}
      footer={
        <>
          {hasMessages && isOnline && !hasInput ? (
            <View aria-disabled={isWaiting} style={isWaiting && styles.disabled}>
              <ChipList isScrollable>
                {presets.map(({ text }) => (
                  <Chip key={text} label={text} onPress={() => canSend && sendPreset(text)} />
                ))}
              </ChipList>
            </View>
          ) : null}
          <Composer canSend={canSend} onSend={sendInput} />
        </>
      }
    >
      {needsWarning ? <WarningSignsNotice /> : null}
      {isOnline ? null : (
        <Notice
          tone="info"
          icon={WifiOff}
          title={OFFLINE_TITLE}
          message={needsWarning ? undefined : 'What you type is kept.'}
          action={
            needsWarning
              ? undefined
              : { label: 'Hurt? Check the warning signs', onPress: showWarningSigns }
          }
        />
      )}
      {hasMessages ? (
        <MessageList onRetry={retry} />
      ) : (
        <CoachIntro onSendPreset={canSend ? sendPreset : undefined} onViewContext={showContext} />
      )}
      {modal === 'context' ? <ContextSheet onDismiss={() => setModal(null)} /> : null}
      {modal === 'warningSigns' ? <WarningSignsSheet onDismiss={() => setModal(null)} /> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: opacities.disabled } });
