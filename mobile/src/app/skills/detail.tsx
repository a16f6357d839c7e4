export { SkillScreen as default } from '@/screens/skills/skill-screen';
