export { AbsenceFormScreen as default } from '@/screens/time-away/absence-form-screen';
