import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

/** Reports the `path` of each tapped notification once, also of the one that launched the app. */
export function subscribeToNotificationLinks(listener: (link: string) => void): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    clearLastNotificationResponse();
    listener(path);
  }
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  handleResponse(getLastNotificationResponse());
  return () => subscription.remove();
}
