import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 8000;

/** By default, the server on the computer that runs Metro. */
export function getDevApiUrl(): string {
  if (Platform.OS === 'web') {
    // The end-to-end tests point each browser at their own server.
    const testUrl = localStorage.getItem('dev:apiUrl');
    if (testUrl) return testUrl;
  }
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${DEV_SERVER_PORT}`;
}
