export { HeartRateScreen as default } from '@/screens/settings/heart-rate-screen';
