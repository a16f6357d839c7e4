export { ErrorScreen as ErrorBoundary } from '@/screens/shell/error-screen';
export { RootLayout as default } from '@/screens/shell/root-layout';

// A deep link opens with the dashboard beneath it.
export const unstable_settings = { anchor: 'index' };
