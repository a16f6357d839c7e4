export { CompetitionsScreen as default } from '@/screens/competitions/competitions-screen';
