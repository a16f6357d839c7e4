export { CampsScreen as default } from '@/screens/camps/camps-screen';
