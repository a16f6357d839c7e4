export { ExerciseScreen as default } from '@/screens/strength/exercises/exercise-screen';
