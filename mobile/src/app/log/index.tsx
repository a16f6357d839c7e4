export { LogPickerScreen as default } from '@/screens/log-picker/log-picker-screen';
