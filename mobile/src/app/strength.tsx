export { ProgressScreen as default } from '@/screens/strength/progress/progress-screen';
