export { NotFoundScreen as default } from '@/screens/shortcuts/not-found-screen';
