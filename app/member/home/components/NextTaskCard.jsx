export default function NextTaskCard() {
  return null;
}
