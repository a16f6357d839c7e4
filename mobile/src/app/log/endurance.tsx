export { EnduranceLoggerScreen as default } from '@/screens/endurance/endurance-logger-screen';
