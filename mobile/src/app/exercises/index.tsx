export { ExerciseLibraryScreen as default } from '@/screens/strength/exercises/exercise-library-screen';
