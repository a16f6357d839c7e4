export { InjuryScreen as default } from '@/screens/injuries/injury-screen';
