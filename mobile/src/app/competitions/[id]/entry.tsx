export { EntryFormScreen as default } from '@/screens/competitions/entry-form-screen';
