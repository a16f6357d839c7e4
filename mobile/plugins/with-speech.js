// The microphone permission and the recognizer's visibility on Android.
const { withPlugins } = require('expo/config-plugins');

module.exports = (config) =>
  withPlugins(config, [
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Roundbook listens while you describe a session. The audio stays on this phone.',
        speechRecognitionPermission: 'Roundbook turns what you say into text on this phone.',
        androidSpeechServicePackages: ['com.google.android.as'],
      },
    ],
  ]);
