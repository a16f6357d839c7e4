export { TeamLoggerScreen as default } from '@/screens/logger/team-logger-screen';
