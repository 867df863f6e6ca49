export default function CoachCard() {
  return null;
}
