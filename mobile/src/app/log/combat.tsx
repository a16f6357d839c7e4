export { CombatLoggerScreen as default } from '@/screens/combat/combat-logger-screen';
