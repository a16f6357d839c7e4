export { redirectSystemPath } from '@/screens/shortcuts/system-links';
