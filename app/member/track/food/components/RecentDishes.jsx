import { useNavigation } from '@react-navigation/native';

import Chip from '../../../../../src/components/Chip';
import ChipRow from '../../../../../src/components/ChipRow';
import Section from '../../../../../src/components/Section';

const MAX_CHIP_COUNT = 12;

/** Offers those of recentDishes that are still available, each with its latest servings. */
export default function RecentDishes({ recentDishes, availableDishes, meal }) {
  const navigation = useNavigation();
  const dishesById = new Map(availableDishes.map((dish) => [dish.id, dish]));
  const portions = recentDishes
    .map(({ dishId, servings }) => ({ dish: dishesById.get(dishId), servings }))
    .filter(({ dish }) => dish !== undefined)
    .slice(0, MAX_CHIP_COUNT);

  if (portions.length === 0) {
    return null;
  }
  return (
    <Section title="Recent">
      <ChipRow isScrollable>
        {portions.map(({ dish, servings }) => (
          <Chip
            key={dish.id}
            label={dish.name}
            onPress={() => navigation.navigate('PortionTool', { dish, meal, servings })}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
