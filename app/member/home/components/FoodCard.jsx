export default function FoodCard() {
  return null;
}
