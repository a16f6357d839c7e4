export { SparringScreen as default } from '@/screens/sparring/sparring-screen';
