export { CampFormScreen as default } from '@/screens/camps/camp-form-screen';
