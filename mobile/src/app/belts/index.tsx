export { BeltsScreen as default } from '@/screens/belts/belts-screen';
