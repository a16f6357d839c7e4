export { RecordScreen as default } from '@/screens/competitions/record-screen';
