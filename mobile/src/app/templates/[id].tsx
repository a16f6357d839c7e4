export { TemplateEditorScreen as default } from '@/screens/strength/templates/template-editor-screen';
