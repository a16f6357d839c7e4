import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { IconButton } from '@/components/controls/icon-button';
import { useShowToast } from '@/components/feedback/toast-context';
import { Sheet } from '@/components/sheet/sheet';
import { sanitizeText } from '@/domain/text/sanitize';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/selectors';
import { saveTranscript, selectPendingVoiceNote, voiceNote } from '@/store/voice';

import { CategorySheet } from './category-sheet';
import { ReadyView, RecordingView } from './recorder-view';
import { TranscriptEditor } from './transcript-editor';
import { useDraftRequest } from './use-draft-request';
import { useRecorder } from './use-recorder';
import {
  DraftFailureNotice,
  OfflineNotice,
  RecordingNotice,
  TimedRoundsNotice,
} from './voice-notices';

const HEADER = { title: 'Speak', dismissIcon: 'close' } as const;
const STORAGE_ERROR = "Couldn't keep the transcript. Log the session before you leave.";

export function VoiceScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const note = useAppSelector(selectPendingVoiceNote);
  const isOnline = useAppSelector(selectIsOnline);
  const [isTyping, setIsTyping] = useState(false);
  const [isPickingCategory, setIsPickingCategory] = useState(false);
  const draft = useDraftRequest();
  const recorder = useRecorder(updateTranscript);
  const { state } = recorder;

  function updateTranscript(transcript: string): void {
    dispatch(saveTranscript(transcript)).catch(() =>
      showToast({ message: STORAGE_ERROR, isError: true }),
    );
  }

  function record(): void {
    setIsTyping(false);
    draft.clearFailure();
    void recorder.start();
  }

  function discardNote(): void {
    void dispatch(voiceNote.save(null));
    setIsTyping(false);
    draft.clearFailure();
    recorder.clearIssue();
    const restoreNote = (): Promise<void> => dispatch(voiceNote.save(note));
    showToast({ message: 'Transcript discarded', action: { label: 'Undo', onPress: restoreNote } });
  }

  if (state.status === 'recording') {
    const footer = <Button label="Stop" variant="danger" icon={Square} onPress={recorder.stop} />;
    return (
      <Sheet {...HEADER} layout="fill" footer={footer}>
        <RecordingView
          endMs={state.endMs}
          levels={recorder.levels}
          transcript={note?.transcript ?? ''}
        />
      </Sheet>
    );
  }

  const isPreparing = state.status === 'preparing';
  const issue = state.status === 'idle' ? state.issue : null;
  if (!note && !isTyping && !issue) {
    const footer = (
      <ButtonRow>
        <Button
          label="Type"
          variant="secondary"
          icon={Keyboard}
          onPress={() => setIsTyping(true)}
        />
        <Button label="Record" icon={Mic} isBusy={isPreparing} onPress={record} />
      </ButtonRow>
    );
    return (
      <Sheet {...HEADER} footer={footer}>
        <TimedRoundsNotice note={null} />
        <ReadyView />
      </Sheet>
    );
  }

  const usableNote = note && sanitizeText(note.transcript) !== '' ? note : null;
  const isBusy = draft.isPending || isPreparing;
  const pickCategory = (): void => setIsPickingCategory(true);
  const canDraft = isOnline && draft.failure?.code !== 'coach_unavailable';
  const footer = canDraft ? (
    <Button
      label={draft.failure ? 'Try again' : 'Create draft'}
      isDisabled={!usableNote || isPreparing}
      isBusy={draft.isPending}
      onPress={() => usableNote && draft.openDraft(usableNote)}
    />
  ) : (
    <Button label="Open manual form" isDisabled={!usableNote || isBusy} onPress={pickCategory} />
  );
  const discardButton = (
    <IconButton icon={Trash} label="Discard transcript" isDisabled={isBusy} onPress={discardNote} />
  );
  return (
    <Sheet {...HEADER} action={note && discardButton} footer={footer}>
      {issue && !draft.failure ? <RecordingNotice issue={issue} /> : null}
      {isOnline && draft.failure ? <DraftFailureNotice failure={draft.failure} /> : null}
      {isOnline ? null : <OfflineNotice />}
      {isOnline && !issue && !draft.failure ? <TimedRoundsNotice note={note} /> : null}
      <TranscriptEditor
        note={note}
        isReadOnly={isBusy}
        shouldFocus={isTyping}
        onChange={(transcript) => {
          // Deleting the last character must not close the editor.
          setIsTyping(true);
          updateTranscript(transcript);
        }}
        onRecord={issue === 'unsupported' ? undefined : record}
        onOpenManualForm={usableNote && canDraft ? pickCategory : undefined}
      />
      {isPickingCategory && usableNote ? (
        <CategorySheet
          onSelect={(category) => draft.openManualForm(usableNote, category)}
          onDismiss={() => setIsPickingCategory(false)}
        />
      ) : null}
    </Sheet>
  );
}
