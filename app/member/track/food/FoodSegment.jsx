export default function FoodSegment() {
  return null;
}
