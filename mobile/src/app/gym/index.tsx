export { GymScreen as default } from '@/screens/gym/gym-screen';
