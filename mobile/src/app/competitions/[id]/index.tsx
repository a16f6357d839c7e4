export { CompetitionScreen as default } from '@/screens/competitions/competition-screen';
