export { CampScreen as default } from '@/screens/camps/camp-screen';
