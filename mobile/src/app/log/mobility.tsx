export { MobilityLoggerScreen as default } from '@/screens/logger/mobility-logger-screen';
