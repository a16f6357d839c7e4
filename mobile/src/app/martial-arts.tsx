export { MartialArtsScreen as default } from '@/screens/martial-arts/martial-arts-screen';
