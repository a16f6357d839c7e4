export { SkillsScreen as default } from '@/screens/skills/skills-screen';
