export { SkillEditorScreen as default } from '@/screens/skills/skill-editor-screen';
