export { StrengthLoggerScreen as default } from '@/screens/strength/logger/strength-logger-screen';
