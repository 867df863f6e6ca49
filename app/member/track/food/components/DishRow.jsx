import { useNavigation } from '@react-navigation/native';

import KcalRow from './KcalRow';
import { describeServing } from '../foodFormat';

export default function DishRow({ dish, meal }) {
  const navigation = useNavigation();

  return (
    <KcalRow
      title={dish.name}
      subtitle={describeServing(dish)}
      kcal={dish.kcalPerServing}
      onPress={() => navigation.navigate('PortionTool', { dish, meal })}
    />
  );
}
