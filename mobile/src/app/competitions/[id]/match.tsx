export { MatchFormScreen as default } from '@/screens/competitions/match-form-screen';
