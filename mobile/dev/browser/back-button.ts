import { BackHandler } from 'react-native';

/** A browser has no hardware back button, and react-native-web logs an error for each listener. */
export function simulateBackButton(): void {
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}
