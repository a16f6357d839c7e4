export { CompetitionFormScreen as default } from '@/screens/competitions/competition-form-screen';
