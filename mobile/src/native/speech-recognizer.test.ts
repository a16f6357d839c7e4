import { EventEmitter } from 'node:events';

import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';

import { speechRecognizer } from './speech-recognizer';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
}));

let events;

function addListener(name, listener) {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}

function emitResult(transcript, isFinal = false) {
  events.emit('result', { isFinal, results: [{ transcript }] });
}

function startRecording() {
  const listener = { onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  return { ...listener, stop: speechRecognizer.start(['Armbar'], listener) };
}

function mockAndroid(apiLevel, locales = [], installedLocales = []) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  recognition.getSupportedLocales = async () => ({ locales, installedLocales });
}

beforeEach(() => {
  jest.useFakeTimers();
  events = new EventEmitter();
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
  Object.assign(recognition, {
    addListener,
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    setCategoryIOS: jest.fn(),
    supportsOnDeviceRecognition: () => true,
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
  });
});

afterEach(() => jest.restoreAllMocks());

describe('prepare', () => {
  test('refuses a phone without on-device recognition', async () => {
    recognition.supportsOnDeviceRecognition = () => false;
    expect(await speechRecognizer.prepare()).toBe('unsupported');
  });

  test('refuses Android 12, which may use the network', async () => {
    mockAndroid(32, ['en-GB'], ['en-GB']);
    expect(await speechRecognizer.prepare()).toBe('unsupported');
  });

  test('reports a denied microphone', async () => {
    recognition.requestMicrophonePermissionsAsync = async () => ({ granted: false });
    expect(await speechRecognizer.prepare()).toBe('permissionDenied');
  });

  test('uses an installed region of the language on Android', async () => {
    mockAndroid(34, ['en-GB'], ['de-DE', 'en-US']);
    await speechRecognizer.prepare();
    startRecording();
    expect(recognition.start.mock.lastCall[0].lang).toBe('en-US');
  });

  test.each([
    ['download_success', null],
    ['download_scheduled', 'languageDownloading'],
    ['opened_dialog', 'languageDownloading'],
  ])('maps the Android download status %s to %s', async (status, expected) => {
    mockAndroid(34, ['en-GB']);
    recognition.androidTriggerOfflineModelDownload = async () => ({ status });
    expect(await speechRecognizer.prepare()).toBe(expected);
  });
});

describe('start', () => {
  test('requires on-device recognition and passes the hints', async () => {
    await speechRecognizer.prepare();
    startRecording();
    expect(recognition.start.mock.lastCall[0]).toMatchObject({
      lang: 'en-GB',
      requiresOnDeviceRecognition: true,
      contextualStrings: ['Armbar'],
    });
  });

  test('appends final results and replaces interim ones', () => {
    const { onTranscript } = startRecording();
    emitResult('Five');
    emitResult('Five rounds.', true);
    emitResult(' Felt');
    emitResult(' Felt good');
    emitResult('', true);
    expect(onTranscript).toHaveBeenLastCalledWith('Five rounds. Felt good');
  });

  test('restarts after a pause ends the run, keeping the interim text', () => {
    const { onTranscript, onEnd } = startRecording();
    emitResult('Five rounds');
    jest.advanceTimersByTime(10_000);
    events.emit('error', { error: 'no-speech' });
    events.emit('end');
    emitResult('of pads');
    expect(recognition.start).toHaveBeenCalledTimes(2);
    expect(onTranscript).toHaveBeenLastCalledWith('Five rounds of pads');
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('does not restart a run that ends at once', () => {
    const { onEnd } = startRecording();
    events.emit('end');
    expect(onEnd).toHaveBeenCalledWith('failed');
  });

  test.each([
    ['not-allowed', 'permissionDenied'],
    ['service-not-allowed', 'unsupported'],
    ['language-not-supported', 'unsupported'],
    ['interrupted', 'interrupted'],
    ['audio-capture', 'interrupted'],
    ['busy', 'interrupted'],
    ['unknown', 'failed'],
  ])('ends with the error %s as %s', (error, expected) => {
    const { onEnd } = startRecording();
    events.emit('error', { error });
    events.emit('end');
    expect(onEnd.mock.calls).toEqual([[expected]]);
  });

  test('delivers the last result after stop, then removes its listeners', () => {
    const { stop, onTranscript, onEnd } = startRecording();
    stop();
    emitResult('Done', true);
    events.emit('end');
    jest.runAllTimers();
    expect(onTranscript).toHaveBeenLastCalledWith('Done');
    expect(onEnd.mock.calls).toEqual([[null]]);
    expect(events.eventNames()).toEqual([]);
  });

  test('restores the default audio mode when it ends', () => {
    startRecording().stop();
    events.emit('end');
    expect(recognition.setCategoryIOS.mock.lastCall[0].mode).toBe('default');
  });

  test('aborts when stop is never followed by end', () => {
    const { stop, onEnd } = startRecording();
    stop();
    jest.runAllTimers();
    expect(recognition.abort).toHaveBeenCalled();
    expect(onEnd).toHaveBeenCalledWith(null);
  });

  test('stops in the background', () => {
    const { onEnd } = startRecording();
    events.emit('change', 'background');
    events.emit('end');
    expect(recognition.stop).toHaveBeenCalled();
    expect(onEnd).toHaveBeenCalledWith('interrupted');
  });

  test('scales the volume from 0 to 1', () => {
    const { onLevel } = startRecording();
    for (const value of [-2, 5, 12]) events.emit('volumechange', { value });
    expect(onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
  });
});
