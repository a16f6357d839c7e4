export { PartnerScreen as default } from '@/screens/sparring/partner-screen';
