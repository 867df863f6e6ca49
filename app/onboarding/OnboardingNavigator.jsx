export default function OnboardingNavigator() {
  return null;
}
