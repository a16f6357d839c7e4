import { attempt, clamp } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognition,
} from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';

import { joinTranscripts } from '@/domain/voice/transcript';
import type { SpeechFailure, SpeechListener, SpeechRecognizer } from '@/services/speech-recognizer';

const KEEP_AWAKE_TAG = 'speech';
/** Before Android 13, on-device recognition is a preference that the system may ignore. */
const MIN_ANDROID_API_LEVEL = 33;
const MAX_VOLUME = 10;
const VOLUME_INTERVAL_MS = 100;
const STOP_TIMEOUT_MS = 3_000;
/** A run that ends sooner without a result would restart in a tight loop. */
const MIN_RUN_DURATION_MS = 500;

/** null marks a pause in speech, after which recognition restarts. Other codes mean `failed`. */
const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure | null>> = {
  'no-speech': null,
  'speech-timeout': null,
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unsupported',
  'language-not-supported': 'unsupported',
  interrupted: 'interrupted',
  'audio-capture': 'interrupted',
  busy: 'interrupted',
};

/** Set by `prepare`. */
let locale = '';

function getDeviceLocale(): string {
  const [{ languageCode, regionCode, languageTag }] = getLocales();
  return languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
}

/** The device's locale, or else another region of its language. */
function findLocale(locales: string[]): string | undefined {
  const deviceLocale = getDeviceLocale();
  const [language] = deviceLocale.split('-');
  return locales.includes(deviceLocale)
    ? deviceLocale
    : locales.find((item) => item.split('-')[0] === language);
}

async function prepareAndroidLocale(): Promise<SpeechFailure | null> {
  const { locales, installedLocales } = await recognition.getSupportedLocales({});
  const installedLocale = findLocale(installedLocales);
  const supportedLocale = installedLocale ?? findLocale(locales);
  if (!supportedLocale) return 'unsupported';
  locale = supportedLocale;
  if (installedLocale) return null;
  const { status } = await recognition.androidTriggerOfflineModelDownload({ locale });
  return status === 'download_success' ? null : 'languageDownloading';
}

async function prepare(): Promise<SpeechFailure | null> {
  const isAndroid = Platform.OS === 'android';
  const isOldAndroid = isAndroid && Number(Platform.Version) < MIN_ANDROID_API_LEVEL;
  if (isOldAndroid || !recognition.supportsOnDeviceRecognition()) return 'unsupported';
  if (!(await recognition.requestMicrophonePermissionsAsync()).granted) return 'permissionDenied';
  if (isAndroid) return prepareAndroidLocale();
  // iOS reports on-device support for this locale only. Any other could use Apple's servers.
  locale = getDeviceLocale();
  return null;
}

function startRun(hints: string[]): void {
  recognition.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    contextualStrings: hints,
    iosTaskHint: 'dictation',
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
  });
}

function releaseDevice(): void {
  void deactivateKeepAwake(KEEP_AWAKE_TAG);
  if (Platform.OS !== 'ios') return;
  // Lets paused music resume. It throws while another sound of the app is playing.
  attempt(() => recognition.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true }));
  // Recognition leaves the `measurement` mode, which expo-audio keeps and which quietens the bells.
  attempt(() =>
    recognition.setCategoryIOS({
      category: 'playback',
      categoryOptions: ['duckOthers'],
      mode: 'default',
    }),
  );
}

function start(hints: string[], listener: SpeechListener): () => void {
  let finalText = '';
  let interimText = '';
  let failure: SpeechFailure | null = null;
  let isStopping = false;
  let runStartMs = Date.now();
  let stopTimeout: ReturnType<typeof setTimeout> | undefined;

  function commitInterimText(): void {
    finalText = joinTranscripts(finalText, interimText);
    interimText = '';
  }

  function finish(): void {
    isStopping = true;
    clearTimeout(stopTimeout);
    for (const subscription of subscriptions) subscription.remove();
    releaseDevice();
    listener.onEnd(failure);
  }

  function stop(): void {
    if (isStopping) return;
    isStopping = true;
    stopTimeout = setTimeout(() => {
      finish();
      recognition.abort();
    }, STOP_TIMEOUT_MS);
    recognition.stop();
  }

  // Both platforms can end a continuous run by themselves.
  function handleEnd(): void {
    commitInterimText();
    if (!isStopping && Date.now() - runStartMs < MIN_RUN_DURATION_MS) failure ??= 'failed';
    if (isStopping || failure) return finish();
    runStartMs = Date.now();
    startRun(hints);
  }

  const subscriptions = [
    recognition.addListener('result', ({ results, isFinal }) => {
      // A final result can be empty although the interim one was not.
      interimText = results.at(0)?.transcript.trim() || interimText;
      if (isFinal) commitInterimText();
      listener.onTranscript(joinTranscripts(finalText, interimText));
    }),
    recognition.addListener('volumechange', ({ value }) =>
      listener.onLevel(clamp(value / MAX_VOLUME, 0, 1)),
    ),
    recognition.addListener('error', ({ error }) => {
      // Android reports `client` for a stop during silence.
      if (!isStopping) failure = FAILURES[error] === undefined ? 'failed' : FAILURES[error];
    }),
    recognition.addListener('end', handleEnd),
    AppState.addEventListener('change', (status) => {
      if (status !== 'background' || isStopping) return;
      failure = 'interrupted';
      stop();
    }),
  ];
  void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  startRun(hints);
  return stop;
}

export const speechRecognizer: SpeechRecognizer = {
  prepare: () => prepare().catch(() => 'failed'),
  start,
};
