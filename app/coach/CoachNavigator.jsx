export default function CoachNavigator() {
  return null;
}
