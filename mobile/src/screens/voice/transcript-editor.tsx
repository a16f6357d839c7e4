import { clamp } from 'es-toolkit';
import Mic from 'lucide-react-native/icons/mic';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';

import { TextField } from '@/components/controls/text-field';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { HintText } from '@/components/text/hint-text';
import { hasWarningSign } from '@/domain/coach/warning-signs';
import { formatInstant } from '@/domain/dates/format';
import { WarningSignsNotice } from '@/screens/coach/warning-signs';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { VoiceNote } from '@/store/voice';
import { LIMITS } from '@/types/limits.generated';

import { EXAMPLE_TRANSCRIPT } from './recorder-view';

const MIN_LINE_COUNT = 6;
const MAX_LINE_COUNT = 10;
const AVERAGE_LINE_LENGTH = 32;

interface TranscriptEditorProps {
  note: VoiceNote | null;
  isReadOnly: boolean;
  shouldFocus: boolean;
  onChange: (transcript: string) => void;
  onRecord?: () => void;
  onOpenManualForm?: () => void;
}

export function TranscriptEditor({
  note,
  isReadOnly,
  shouldFocus,
  onChange,
  onRecord,
  onOpenManualForm,
}: TranscriptEditorProps): ReactElement {
  const today = useAppSelector(selectToday);
  const transcript = note?.transcript ?? '';
  const lineCount = Math.ceil(transcript.length / AVERAGE_LINE_LENGTH);
  return (
    <>
      <Section title="Transcript" detail={note ? formatInstant(note.spokenAt, today) : undefined}>
        <TextField
          label="Transcript"
          isLabelHidden
          multiline
          numberOfLines={clamp(lineCount, MIN_LINE_COUNT, MAX_LINE_COUNT)}
          autoFocus={shouldFocus}
          readOnly={isReadOnly}
          placeholder={`For example: ${EXAMPLE_TRANSCRIPT}`}
          maxLength={LIMITS.DraftRequest.transcript.maxLength}
          value={transcript}
          onChangeText={onChange}
        />
        <HintText>
          An AI model drafts the session from this text. Nothing is saved until you confirm it.
        </HintText>
      </Section>
      {hasWarningSign(transcript) ? <WarningSignsNotice /> : null}
      {isReadOnly ? null : (
        <Card>
          {onRecord ? (
            <Row
              title={note ? 'Record more' : 'Record'}
              icon={Mic}
              iconColor="accent"
              hasChevron={false}
              onPress={onRecord}
            />
          ) : null}
          {onOpenManualForm ? (
            <Row
              title="Open manual form"
              subtitle="The transcript goes in its notes"
              icon={SquarePen}
              onPress={onOpenManualForm}
            />
          ) : null}
        </Card>
      )}
    </>
  );
}
