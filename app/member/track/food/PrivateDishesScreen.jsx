import AddDishButton from './components/AddDishButton';
import DishRow from './components/DishRow';
import { markAsPrivate, PRIVATE_DISHES_TITLE } from './dishChoices';
import { usePrivateDishesQuery } from './useDishQueries';
import { MEAL_LABELS } from '../../../../domain/food';
import EmptyState from '../../../../src/components/EmptyState';
import PagedList from '../../../../src/components/PagedList';
import Screen from '../../../../src/components/Screen';

export default function PrivateDishesScreen({ route }) {
  const { meal } = route.params;
  const query = usePrivateDishesQuery();

  return (
    <Screen
      title={PRIVATE_DISHES_TITLE}
      subtitle={MEAL_LABELS[meal]}
      query={query}
      isScrollable={false}
      footer={<AddDishButton meal={meal} />}
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon="restaurant"
            tone="success"
            title="No dishes of your own yet"
            message="Add a family recipe or anything else that is not listed, and it will be here next time."
          />
        }
        renderItem={(dish) => <DishRow dish={markAsPrivate(dish)} meal={meal} />}
      />
    </Screen>
  );
}
