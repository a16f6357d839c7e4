export { TimerScreen as default } from '@/screens/timer/timer-screen';
