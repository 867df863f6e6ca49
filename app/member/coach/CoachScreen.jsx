export default function CoachScreen() {
  return null;
}
