export { PartnersScreen as default } from '@/screens/sparring/partners-screen';
