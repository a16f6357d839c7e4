export { TemplateListScreen as default } from '@/screens/strength/templates/template-list-screen';
