export { PartnerEditorScreen as default } from '@/screens/sparring/partner-editor-screen';
