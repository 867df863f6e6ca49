export default function ExerciseCard() {
  return null;
}
