export default function LearnScreen() {
  return null;
}
