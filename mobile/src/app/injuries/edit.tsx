export { InjuryFormScreen as default } from '@/screens/injuries/injury-form-screen';
