import MicOff from 'lucide-react-native/icons/mic-off';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { Linking } from 'react-native';

import type { ModelFailure } from '@/api/describe-model-error';
import { Notice } from '@/components/feedback/notice';
import { getArtLabel, getSessionArt } from '@/domain/ranks/arts';
import { formatCount } from '@/domain/text/numbers';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { findTimedSession } from '@/store/timed-session';
import type { VoiceNote } from '@/store/voice';

import type { RecordingIssue } from './use-recorder';

const ISSUE_NOTICES: Record<RecordingIssue, ComponentProps<typeof Notice>> = {
  unsupported: {
    icon: MicOff,
    title: "This phone can't transcribe by itself",
    message: 'Roundbook never sends audio elsewhere, so type your session instead.',
  },
  permissionDenied: {
    icon: MicOff,
    title: 'Microphone access is off',
    message: 'Allow it in Settings, or type your session.',
    action: { label: 'Open phone settings', onPress: () => Linking.openSettings() },
  },
  languageDownloading: {
    title: 'Your language needs a download',
    message: 'Record again once the phone has finished it, or type your session.',
  },
  interrupted: {
    title: 'Recording was interrupted',
    message: 'What was heard is kept. Record again or type the rest.',
  },
  failed: { title: "Couldn't transcribe", message: 'Record again, or type your session.' },
  noSpeech: { title: 'No words were heard', message: 'Move closer and record again, or type.' },
  timeLimit: { tone: 'info', title: 'Recording stopped at 3 minutes' },
  lengthLimit: { tone: 'info', title: 'The transcript is full' },
};

export function RecordingNotice({ issue }: { issue: RecordingIssue }): ReactElement {
  return <Notice {...ISSUE_NOTICES[issue]} />;
}

const FAILURE_TITLES: Partial<Record<string, string>> = {
  coach_unavailable: 'Drafts are not available',
  no_session: 'No session found in this text',
};

export function DraftFailureNotice({ failure }: { failure: ModelFailure }): ReactElement {
  return (
    <Notice
      title={FAILURE_TITLES[failure.code] ?? "Couldn't create the draft"}
      message={`${failure.message} Your transcript is kept.`}
    />
  );
}

export function OfflineNotice(): ReactElement {
  return (
    <Notice
      tone="info"
      icon={WifiOff}
      title="A draft needs a connection"
      message="Your transcript is kept. Come back later, or use the manual form now."
    />
  );
}

/** Tells the athlete that the rounds and partners need not be said again. */
export function TimedRoundsNotice({ note }: { note: VoiceNote | null }): ReactElement | null {
  const { clock } = useServices();
  const rounds = useAppSelector((state) => {
    const session = findTimedSession(state, note ? new Date(note.spokenAt) : clock.now());
    if (!session) return null;
    return formatCount(session.rounds.length, `${getArtLabel(getSessionArt(session))} round`);
  });
  if (!rounds) return null;
  return (
    <Notice
      tone="success"
      icon={Timer}
      title={`${rounds} from the timer`}
      message="They go into the session that you describe."
    />
  );
}
