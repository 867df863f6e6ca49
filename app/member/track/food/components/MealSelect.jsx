import { MEAL_LABELS, MEALS } from '../../../../../domain/food';
import SegmentedControl from '../../../../../src/components/SegmentedControl';

const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

export default function MealSelect({ value, onChange }) {
  return <SegmentedControl label="Meal" options={MEAL_OPTIONS} value={value} onChange={onChange} />;
}
