export { ReadingEntryScreen as default } from '@/screens/readiness/reading-entry-screen';
