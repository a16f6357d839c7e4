export { ReadinessScreen as default } from '@/screens/readiness/readiness-screen';
