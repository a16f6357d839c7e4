export { TimeAwayScreen as default } from '@/screens/time-away/time-away-screen';
