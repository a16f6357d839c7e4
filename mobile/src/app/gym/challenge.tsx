export { ChallengeScreen as default } from '@/screens/gym/challenge-screen';
