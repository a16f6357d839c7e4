export { CoachScreen as default } from '@/screens/coach/coach-screen';
