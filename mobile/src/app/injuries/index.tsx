export { InjuriesScreen as default } from '@/screens/injuries/injuries-screen';
